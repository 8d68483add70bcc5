export const houseScreens = {};
