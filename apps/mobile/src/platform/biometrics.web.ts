import type { BiometricResult, Biometrics } from "@ems/client/platform";

import { fromBase64, toBase64 } from "@ems/client/platform";

import type { Sensor } from "./sensor";

import { secrets } from "./secrets";

const PASSKEY_ID = "passkey-id.v1";
const APP_NAME = "EMS Messenger";
const ES256 = -7;
const RS256 = -257;
const PROMPT_MS = 30_000;

// The authenticator derives the secret from this and a key that never leaves it.
const extensions = {
    prf: { eval: { first: new TextEncoder().encode("ems/app-lock/1") } },
};

export const biometrics: Biometrics = {
    enrol: (prompt) =>
        explained(async () => {
            const passkey = (await navigator.credentials.create({
                publicKey: {
                    authenticatorSelection: {
                        authenticatorAttachment: "platform",
                        userVerification: "required",
                    },
                    challenge: randomBytes(),
                    extensions,
                    pubKeyCredParams: [ES256, RS256].map((alg) => ({
                        alg,
                        type: "public-key",
                    })),
                    rp: { name: APP_NAME },
                    timeout: PROMPT_MS,
                    user: {
                        displayName: APP_NAME,
                        id: randomBytes(),
                        name: APP_NAME,
                    },
                },
            })) as PublicKeyCredential;
            const { prf } = passkey.getClientExtensionResults();
            if (!prf?.enabled) return { failure: "unavailable" };
            await secrets.set(
                PASSKEY_ID,
                toBase64(new Uint8Array(passkey.rawId)),
            );
            // Some authenticators derive the secret only when asked a second time.
            return prf.results ? secretOf(passkey) : biometrics.release(prompt);
        }),
    forget: () => secrets.delete(PASSKEY_ID),
    release: () =>
        explained(async () => {
            const id = await secrets.get(PASSKEY_ID);
            if (id === null) return { failure: "changed" };
            const passkey = await navigator.credentials.get({
                publicKey: {
                    allowCredentials: [
                        {
                            id: new Uint8Array(fromBase64(id)),
                            transports: ["internal"],
                            type: "public-key",
                        },
                    ],
                    challenge: randomBytes(),
                    extensions,
                    timeout: PROMPT_MS,
                    userVerification: "required",
                },
            });
            return secretOf(passkey as PublicKeyCredential);
        }),
};

export async function findSensor(): Promise<Sensor | undefined> {
    const isThere =
        "PublicKeyCredential" in globalThis &&
        (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable());
    return isThere ? "passkey" : undefined;
}

async function explained(
    ask: () => Promise<BiometricResult>,
): Promise<BiometricResult> {
    try {
        return await ask();
    } catch (error) {
        // For privacy, a browser gives one answer to a cancel, a timeout and a stranger's finger.
        const wasRefused =
            error instanceof DOMException && error.name === "NotAllowedError";
        return { failure: wasRefused ? "not-recognised" : "unavailable" };
    }
}

function randomBytes(): Uint8Array<ArrayBuffer> {
    return crypto.getRandomValues(new Uint8Array(32));
}

function secretOf(passkey: PublicKeyCredential): BiometricResult {
    const first = passkey.getClientExtensionResults().prf?.results?.first;
    return first
        ? { secret: new Uint8Array(first as ArrayBuffer) }
        : { failure: "unavailable" };
}
