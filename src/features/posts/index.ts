export const postsScreens = {};
