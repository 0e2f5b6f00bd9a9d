const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9 = "28";

/** Before Android 10 the picker opens the camera only with this permission. Later it has no use. */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(
            mod.modResults,
        );
        const others = (manifest["uses-permission"] ?? []).filter(
            ({ $ }) => $["android:name"] !== STORAGE,
        );
        const $ = {
            "android:maxSdkVersion": ANDROID_9,
            "android:name": STORAGE,
            "tools:replace": "android:maxSdkVersion",
        };
        manifest["uses-permission"] = [...others, { $ }];
        return mod;
    });
