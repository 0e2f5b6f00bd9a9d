const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Android silences a microphone in the background, unless a service of this type is running. */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            mod.modResults,
        );
        const service = {
            "android:foregroundServiceType": "microphone",
            "android:name": "app.notifee.core.ForegroundService",
            "tools:replace": "android:foregroundServiceType",
        };
        const others = (application.service ?? []).filter(
            ({ $ }) => $["android:name"] !== service["android:name"],
        );
        application.service = [...others, { $: service }];
        return mod;
    });
