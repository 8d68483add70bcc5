import type en from '../en/more';

export default {} satisfies typeof en;
