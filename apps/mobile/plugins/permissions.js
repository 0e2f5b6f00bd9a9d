const reasons = require("./reasons.json");

/** What iOS tells people when the app asks. */
const REASONS = reasons.en;

/** The same in each of the app's languages, as Expo's `locales` takes them. */
const TRANSLATED_REASONS = Object.fromEntries(
    Object.entries(reasons).map(([language, words]) => [
        language,
        {
            ios: {
                NSCameraUsageDescription: words.camera,
                NSContactsUsageDescription: words.contacts,
                NSFaceIDUsageDescription: words.faceId,
                NSLocalNetworkUsageDescription: words.localNetwork,
                NSLocationWhenInUseUsageDescription: words.location,
                NSMicrophoneUsageDescription: words.microphone,
                NSPhotoLibraryUsageDescription: words.photos,
            },
        },
    ]),
);

/** Libraries and Expo's template ask for these, and the app has no use for them. */
const BLOCKED_ON_ANDROID = [
    "ACCESS_FINE_LOCATION",
    "ACCESS_NOTIFICATION_POLICY",
    "ACCESS_WIFI_STATE",
    "BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CONTACTS",
].map((name) => `android.permission.${name}`);

module.exports = { BLOCKED_ON_ANDROID, REASONS, TRANSLATED_REASONS };
