export const saleScreens = {};
