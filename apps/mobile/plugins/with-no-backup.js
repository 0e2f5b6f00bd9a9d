const {
    AndroidConfig,
    CodeGenerator,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    withPlugins,
    XML,
} = require("expo/config-plugins");
const path = require("node:path");

const RULES = "no_backup";

const EXCLUDE_EVERYTHING = {
    exclude: ["root", "file", "database", "sharedpref", "external"].map(
        (domain) => ({ $: { domain, path: "." } }),
    ),
};

const EXCLUDE_FROM_ICLOUD = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      var url = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
      try? url?.setResourceValues(values)
    }`;

/** From Android 12, `allowBackup` no longer stops a transfer to another phone. These rules do. */
function withAndroidRules(config) {
    return withDangerousMod(config, [
        "android",
        async (mod) => {
            await XML.writeXMLAsync({
                path: path.join(
                    mod.modRequest.platformProjectRoot,
                    `app/src/main/res/xml/${RULES}.xml`,
                ),
                xml: {
                    "data-extraction-rules": {
                        "cloud-backup": EXCLUDE_EVERYTHING,
                        "device-transfer": EXCLUDE_EVERYTHING,
                    },
                },
            });
            return mod;
        },
    ]);
}

function withAndroidRulesInManifest(config) {
    return withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            mod.modResults,
        );
        application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
        return mod;
    });
}

function withIosExclusion(config) {
    return withAppDelegate(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
            comment: "    //",
            newSrc: EXCLUDE_FROM_ICLOUD,
            offset: 0,
            src: mod.modResults.contents,
            tag: RULES,
        }).contents;
        return mod;
    });
}

/** Keeps the database, media and settings out of cloud backups and phone-to-phone transfers. */
module.exports = function withNoBackup(config) {
    return withPlugins(config, [
        withAndroidRules,
        withAndroidRulesInManifest,
        withIosExclusion,
    ]);
};
