module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which Metro otherwise handles.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
