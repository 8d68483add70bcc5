import type en from '../en/entries';

export default {} satisfies typeof en;
