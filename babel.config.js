module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: ['./tools/build/withoutCodecImport'],
    env: { test: { plugins: ['./tests/phones/support/importAsRequire'] } },
  };
};
