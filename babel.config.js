module.exports = function createBabelConfig(api) {
  return {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, where a native import() needs --experimental-vm-modules.
    plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
