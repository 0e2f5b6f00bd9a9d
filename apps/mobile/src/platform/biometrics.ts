import type {
    BiometricFailure,
    BiometricResult,
    Biometrics,
} from "@ems/client/platform";

import { fromBase64, toBase64 } from "@ems/client/platform";
import { getRandomValues } from "expo-crypto";
import {
    AuthenticationType,
    getEnrolledLevelAsync,
    SecurityLevel,
    supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import type { Sensor } from "./sensor";

const NAME = "biometric-secret.v1";

// Bound to the fingerprints or face enrolled now. The phone's own passcode does not open it.
const OPTIONS: SecureStore.SecureStoreOptions = {
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    keychainService: "biometrics",
    requireAuthentication: true,
};

// expo-secure-store gives every refusal one code, and its reason only in these English words.
const REASONS: [RegExp, BiometricFailure][] = [
    [/user canceled/i, "cancelled"],
    [/lockout/i, "locked-out"],
    [/timeout/i, "no-answer"],
    [/authentication failed|unable to process/i, "not-recognised"],
];

export const biometrics: Biometrics = {
    enrol: (authenticationPrompt) =>
        explained(async () => {
            const secret = getRandomValues(new Uint8Array(32));
            await biometrics.forget();
            await SecureStore.setItemAsync(NAME, toBase64(secret), {
                ...OPTIONS,
                authenticationPrompt,
            });
            // Android prompts to write. iOS prompts only to read, and asks leave to use Face ID then.
            return Platform.OS === "ios"
                ? biometrics.release(authenticationPrompt)
                : { secret };
        }),
    forget: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
    release: (authenticationPrompt) =>
        explained(async () => {
            const stored = await SecureStore.getItemAsync(NAME, {
                ...OPTIONS,
                authenticationPrompt,
            });
            return stored === null
                ? { failure: "changed" }
                : { secret: fromBase64(stored) };
        }),
};

/** Nothing unless the sensor is set up, and strong enough for the system to let it guard a key. */
export async function findSensor(): Promise<Sensor | undefined> {
    const level = await getEnrolledLevelAsync();
    if (level !== SecurityLevel.BIOMETRIC_STRONG) return undefined;
    const types = await supportedAuthenticationTypesAsync();
    const hasFinger = types.includes(AuthenticationType.FINGERPRINT);
    const hasFace = types.includes(AuthenticationType.FACIAL_RECOGNITION);
    if (Platform.OS === "ios") return hasFace ? "faceId" : "touchId";
    if (hasFinger === hasFace) return "biometrics";
    return hasFace ? "face" : "fingerprint";
}

async function explained(
    ask: () => Promise<BiometricResult>,
): Promise<BiometricResult> {
    try {
        return await ask();
    } catch (error) {
        const reason = REASONS.find(([words]) => words.test(String(error)));
        return { failure: reason?.[1] ?? "unavailable" };
    }
}
