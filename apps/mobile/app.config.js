const { version } = require("./package.json");
const {
    BLOCKED_ON_ANDROID,
    REASONS,
    TRANSLATED_REASONS,
} = require("./plugins/permissions");

const APP_ID = process.env.EMS_APP_ID ?? "com.example.ems";
const PAGE_COLOR = "#09090b";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
    android: {
        adaptiveIcon: {
            backgroundImage: "./assets/icon-background.png",
            foregroundImage: "./assets/mark.png",
            monochromeImage: "./assets/mark.png",
        },
        allowBackup: false,
        blockedPermissions: BLOCKED_ON_ANDROID,
        package: APP_ID,
        permissions: [
            "BLUETOOTH_CONNECT",
            "FOREGROUND_SERVICE",
            "FOREGROUND_SERVICE_MICROPHONE",
            "POST_NOTIFICATIONS",
        ].map((name) => `android.permission.${name}`),
    },
    backgroundColor: PAGE_COLOR,
    icon: "./assets/icon.png",
    ios: {
        bundleIdentifier: APP_ID,
        infoPlist: {
            NSLocalNetworkUsageDescription: REASONS.localNetwork,
            UIBackgroundModes: ["audio"],
        },
        supportsTablet: true,
    },
    locales: TRANSLATED_REASONS,
    name: "EMS Messenger",
    plugins: [
        [
            "@config-plugins/react-native-webrtc",
            {
                cameraPermission: REASONS.camera,
                microphonePermission: REASONS.microphone,
            },
        ],
        [
            "expo-audio",
            {
                enableBackgroundPlayback: false,
                microphonePermission: REASONS.microphone,
            },
        ],
        ["expo-camera", { cameraPermission: REASONS.camera }],
        ["expo-contacts", { contactsPermission: REASONS.contacts }],
        ["expo-image-picker", { photosPermission: REASONS.photos }],
        ["expo-local-authentication", { faceIDPermission: REASONS.faceId }],
        "expo-localization",
        [
            "expo-location",
            {
                isIosReducedAccuracyByDefault: true,
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                locationFullAccuracyPermission: false,
                locationWhenInUsePermission: REASONS.location,
                motionUsagePermission: false,
            },
        ],
        ["expo-secure-store", { configureAndroidBackup: false }],
        [
            "expo-splash-screen",
            {
                backgroundColor: PAGE_COLOR,
                image: "./assets/mark.png",
                imageWidth: 200,
            },
        ],
        "./plugins/with-call-service",
        "./plugins/with-camera-storage",
        "./plugins/with-hidden-recents",
        "./plugins/with-no-backup",
        "./plugins/with-notifee-repository",
        "./plugins/with-notification-icon",
    ],
    scheme: "ems",
    slug: "ems-messenger",
    userInterfaceStyle: "dark",
    version,
    web: {
        favicon: "./assets/icon.png",
        output: "single",
        themeColor: PAGE_COLOR,
    },
};
