export const exploreScreens = {};
