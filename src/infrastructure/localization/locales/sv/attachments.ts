import type en from '../en/attachments';

export default {} satisfies typeof en;
