export const captureScreens = {};
