export const circlesScreens = {};
