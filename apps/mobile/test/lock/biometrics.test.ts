import { Platform } from "react-native";

import { biometrics, findSensor } from "../../src/platform/biometrics";
import { hardware, keychain } from "./sensor";

jest.mock(
    "../../node_modules/expo-secure-store/build/ExpoSecureStore",
    () => require("./sensor").keychain,
);
jest.mock(
    "../../node_modules/expo-local-authentication/build/ExpoLocalAuthentication",
    () => require("./sensor").hardware,
);
jest.mock("expo-crypto", () => ({
    getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));

const [FINGER, FACE, IRIS] = [1, 2, 3];
const [NONE, PASSCODE, WEAK, STRONG] = [0, 1, 2, 3];
const android = (reason) => `Could not authenticate the user: ${reason}`;

afterEach(() => {
    Platform.OS = "ios";
});

test.each([
    ["ios", 1],
    ["android", 0],
])(
    "on %s, enrolling prompts once and keeps a secret behind the sensor",
    async (os, reads) => {
        Platform.OS = os;

        const { secret } = await biometrics.enrol("Unlock");

        expect(secret).toHaveLength(32);
        expect(keychain.getValueWithKeyAsync).toHaveBeenCalledTimes(reads);
        expect(keychain.setValueWithKeyAsync.mock.calls[0][2]).toEqual({
            authenticationPrompt: "Unlock",
            keychainAccessible: "when passcode set",
            keychainService: "biometrics",
            requireAuthentication: true,
        });
        expect(await biometrics.release("Unlock")).toEqual({ secret });
        // That prompt gives only a yes or no, and can fall back to the phone's passcode.
        expect(hardware.authenticateAsync).not.toHaveBeenCalled();
    },
);

test("a secret that the system has destroyed means that the enrolled set changed", async () => {
    await biometrics.enrol("Unlock");
    await biometrics.forget();

    expect(await biometrics.release("Unlock")).toEqual({ failure: "changed" });
});

// The words are those of SecureStoreExceptions.swift, AuthenticationPrompt.kt and AuthenticationHelper.kt.
test.each([
    ["User canceled the operation.", "cancelled"],
    [
        "Authentication failed. Provided passphrase/PIN is incorrect or there is no user authentication method configured for this device.",
        "not-recognised",
    ],
    ["User interaction is not allowed.", "unavailable"],
    [
        "No keychain is available. You may need to restart your computer.",
        "unavailable",
    ],
    ["I/O error.", "unavailable"],
    [android("User canceled the authentication. Cancel"), "cancelled"],
    [android("Lockout. Too many attempts"), "locked-out"],
    [android("Lockout permanent. Sensor disabled"), "locked-out"],
    [android("Timeout. Try again"), "no-answer"],
    [android("Unable to process. Try again"), "not-recognised"],
    ...[
        "Hardware not present",
        "Hardware unavailable",
        "No biometrics enrolled",
        "No device credential",
        "No space",
        "Vendor error",
        "Unknown error (code: 5)",
        "Authentication is already in progress",
        "Biometric authentication is unsupported",
        "Biometric authentication status is unknown",
        "An update is required before the biometrics can be used",
        "Cannot display biometric prompt when the app is not in the foreground",
        "Couldn't get the authentication result",
    ].map((reason) => [android(reason), "unavailable"]),
])("the refusal “%s” is %s", async (message, failure) => {
    keychain.getValueWithKeyAsync.mockRejectedValueOnce(new Error(message));
    keychain.setValueWithKeyAsync.mockRejectedValueOnce(new Error(message));

    expect(await biometrics.release("Unlock")).toEqual({ failure });
    expect(await biometrics.enrol("Unlock")).toEqual({ failure });
});

test.each([
    ["ios", STRONG, [FACE], "faceId"],
    ["ios", STRONG, [FINGER], "touchId"],
    ["android", STRONG, [FINGER], "fingerprint"],
    ["android", STRONG, [FACE], "face"],
    ["android", STRONG, [FINGER, FACE], "biometrics"],
    ["android", STRONG, [IRIS], "biometrics"],
    ["android", WEAK, [FACE], undefined],
    ["ios", PASSCODE, [FACE], undefined],
    ["android", NONE, [], undefined],
])(
    "%s at level %i with sensors %j offers %s",
    async (os, level, types, sensor) => {
        Platform.OS = os;
        hardware.getEnrolledLevelAsync.mockResolvedValue(level);
        hardware.supportedAuthenticationTypesAsync.mockResolvedValue(types);

        expect(await findSensor()).toBe(sensor);
    },
);
