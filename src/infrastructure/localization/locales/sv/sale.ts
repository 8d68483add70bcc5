import type en from '../en/sale';

export default {} satisfies typeof en;
