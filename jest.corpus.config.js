const [node] = require('./jest.config').projects;

/** Tests on the recordings, videos and subtitle files in `../shared/data`. */
module.exports = {
  ...node,
  displayName: 'corpus',
  testTimeout: 600_000,
  testMatch: ['<rootDir>/{src,tools,tests}/**/*.corpus.ts'],
};
