const { CodeGenerator } = require('expo/config-plugins');

/** Puts code under the line that matches `anchor`, once however often it runs. It throws if no line does. */
module.exports = function insertCode(result, { tag, anchor, code }) {
  const src = result.modResults.contents;
  const merged = CodeGenerator.mergeContents({ src, newSrc: code, tag, anchor, offset: 1, comment: '//' });
  result.modResults.contents = merged.contents;
  return result;
};
