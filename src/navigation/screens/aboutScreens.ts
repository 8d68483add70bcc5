export const aboutScreens = {};
