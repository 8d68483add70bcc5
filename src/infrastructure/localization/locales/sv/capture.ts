import type en from '../en/capture';

export default {} satisfies typeof en;
