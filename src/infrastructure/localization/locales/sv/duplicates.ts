import type en from '../en/duplicates';

export default {} satisfies typeof en;
