require("react-native-gesture-handler/jestSetup");

jest.mock("@notifee/react-native", () =>
    require("@notifee/react-native/jest-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-contacts", () => ({
    Contact: { getAllDetails: jest.fn() },
    ContactField: {},
    getPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
    requestPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-keyboard-controller", () =>
    require("react-native-keyboard-controller/jest"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
    require("react-native-worklets/src/mock"),
);
jest.mock("expo-audio", () => ({
    RecordingPresets: {},
    useAudioRecorder: () => ({}),
}));
jest.mock("expo-video", () => ({}));
jest.mock(
    "react-native-incall-manager",
    () => require("../calls/native").inCallManager,
);
jest.mock("react-native-webrtc", () => require("../calls/native").webRtc);
jest.mock("expo-location", () => ({
    Accuracy: { Low: 2 },
    getCurrentPositionAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
