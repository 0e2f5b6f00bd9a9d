const { withDangerousMod, XML } = require("expo/config-plugins");
const path = require("node:path");

// The icon's speech bubble and keyhole.
const BUBBLE = {
    "android:fillColor": "#ffffff",
    "android:fillType": "evenOdd",
    "android:pathData":
        "M44 44h432v336H164l-120 104zM238 222a54 54 0 1 1 44 0l14 86h-72z",
};

/** Android draws only the outline of a notification's icon, which for the app's own is a blot. */
module.exports = (config) =>
    withDangerousMod(config, [
        "android",
        async (mod) => {
            await XML.writeXMLAsync({
                path: path.join(
                    mod.modRequest.platformProjectRoot,
                    "app/src/main/res/drawable/ic_notification.xml",
                ),
                xml: {
                    vector: {
                        $: {
                            "android:height": "24dp",
                            "android:viewportHeight": 520,
                            "android:viewportWidth": 520,
                            "android:width": "24dp",
                            "xmlns:android":
                                "http://schemas.android.com/apk/res/android",
                        },
                        path: { $: BUBBLE },
                    },
                },
            });
            return mod;
        },
    ]);
