const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_INTENT = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }`;

/**
 * Android restarts an app with the intent that first started it, so a file that was tapped last
 * week would open again. A newly tapped file comes in a later intent, which is left alone.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_INTENT,
      // Expo's modules read the intent during this call.
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'no-stale-file',
      comment: '    //',
    }).contents;
    return mod;
  });
