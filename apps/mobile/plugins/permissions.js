/** What the system tells people when the app asks. */
const REASONS = {
    camera: "The camera takes photos and videos for your chats, scans QR codes and shows you in video calls.",
    contacts:
        "Phone numbers and e-mail addresses are sent to your server to find people you know. Names stay on this phone.",
    faceId: "Face ID unlocks your chats when the app lock is on.",
    localNetwork: "Your messenger server may be on your own network.",
    location:
        "Your rough location finds offers near you. It is not linked to your account.",
    microphone:
        "The microphone records voice notes and carries your voice in calls.",
    photos: "Only the photos and videos that you pick are shared.",
};

/** Libraries and Expo's template ask for these, and the app has no use for them. */
const BLOCKED_ON_ANDROID = [
    "ACCESS_FINE_LOCATION",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CONTACTS",
    "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

module.exports = { BLOCKED_ON_ANDROID, REASONS };
