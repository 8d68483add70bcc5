import type en from '../en/payers';

export default {} satisfies typeof en;
