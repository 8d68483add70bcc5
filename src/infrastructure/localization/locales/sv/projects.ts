import type en from '../en/projects';

export default {} satisfies typeof en;
