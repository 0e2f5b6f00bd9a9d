const { withProjectBuildGradle } = require("expo/config-plugins");

const REPOSITORY = `
// Notifee's core library is published only inside its npm package.
def notifeePackage = providers.exec {
  workingDir rootDir
  commandLine "node", "--print", "require.resolve('@notifee/react-native/package.json')"
}.standardOutput.asText.get().trim()

allprojects {
  repositories {
    exclusiveContent {
      forRepository { maven { url = new File(new File(notifeePackage).parentFile, "android/libs").toURI() } }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

/** Notifee adds its Maven folder too late for a build that configures projects on demand. */
module.exports = function withNotifeeRepository(config) {
    return withProjectBuildGradle(config, (mod) => {
        if (!mod.modResults.contents.includes(REPOSITORY)) {
            mod.modResults.contents += REPOSITORY;
        }
        return mod;
    });
};
