/** A bundled font or video is its own path, where Metro would give it a number. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
