module.exports = {
  presets: ['babel-preset-expo'],
  // Metro resolves import() itself; Jest runs CommonJS and cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
