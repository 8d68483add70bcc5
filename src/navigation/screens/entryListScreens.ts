export const entryListScreens = {};
