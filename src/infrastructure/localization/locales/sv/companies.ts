import type en from '../en/companies';

export default {} satisfies typeof en;
