/**
 * A Babel plugin. zip.js can load a codec from an address, through an `import()` that Metro leaves as it is and
 * Hermes then refuses to compile. The app registers no such codec, so that call becomes a rejection.
 */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      const isComputedImport = path.get('callee').isImport() && !path.get('arguments.0').isStringLiteral();
      if (isComputedImport && /@zip\.js[/\\]/.test(filename)) {
        path.replaceWith(
          template.expression.ast`Promise.reject(new Error('Codecs are not loaded by address'))`,
        );
      }
    },
  },
});
