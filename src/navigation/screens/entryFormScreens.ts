export const entryFormScreens = {};
