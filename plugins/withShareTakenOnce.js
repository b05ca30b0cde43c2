const { withMainActivity } = require('expo/config-plugins');
const insertCode = require('./insertCode');

const code = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if ((fromRecents || savedInstanceState != null) && intent.action?.startsWith(android.content.Intent.ACTION_SEND) == true) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/** Android restarts an activity with the intent that first opened it, which expo-sharing takes for a new share. */
module.exports = function withShareTakenOnce(config) {
  return withMainActivity(config, (result) =>
    insertCode(result, { tag: 'share-taken-once', anchor: /override fun onCreate\(/, code }),
  );
};
