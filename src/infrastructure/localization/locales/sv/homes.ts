import type en from '../en/homes';

export default {} satisfies typeof en;
