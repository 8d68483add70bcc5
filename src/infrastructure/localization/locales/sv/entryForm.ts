import type en from '../en/entryForm';

export default {} satisfies typeof en;
