const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

execFileSync(process.execPath, [require.resolve('./tools/fonts/generate.mjs')]);

module.exports = getDefaultConfig(__dirname);
