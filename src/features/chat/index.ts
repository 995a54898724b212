export const chatScreens = {};
