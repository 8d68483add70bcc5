import type en from '../en/sharing';

export default {} satisfies typeof en;
