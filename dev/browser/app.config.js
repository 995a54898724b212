const createAppConfig = require('../../app.config');

module.exports = (context) => {
  const config = createAppConfig(context);
  return {
    ...config,
    platforms: ['web'],
    plugins: [],
    web: { favicon: require.resolve('../../assets/icon.png') },
  };
};
