import type en from '../en/buildingParts';

export default {} satisfies typeof en;
