const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const FLAG = "android.view.WindowManager.LayoutParams.FLAG_SECURE";

const HIDE_FROM_RECENTS = `  override fun onResume() {
    super.onResume()
    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.clearFlags(${FLAG})
  }

  override fun onPause() {
    if (android.os.Build.VERSION.SDK_INT < 33) window.addFlags(${FLAG})
    super.onPause()
  }
`;

/**
 * Keeps chats out of Android's app switcher while screenshots stay allowed. Before Android 13 only
 * FLAG_SECURE does that, and it blocks screenshots, so it is set just while the app is paused.
 */
module.exports = function withHiddenRecents(config) {
    return withMainActivity(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            anchor: /^class MainActivity/,
            comment: "  //",
            newSrc: HIDE_FROM_RECENTS,
            offset: 1,
            src: mod.modResults.contents,
            tag: "hidden-recents",
        }).contents;
        return mod;
    });
};
