export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const KIB = 1024;
export const MIB = 1024 * KIB;

/** Sizes and times that both sides keep to. Rates are the server's own. */
export const LIMITS = {
    approvalLifetimeMs: 10 * MINUTE_MS,
    avatarBytes: 512 * KIB,
    blockedAccounts: 5000,
    ciphertextBytes: 32 * KIB,
    deviceNameLength: 64,
    devicesPerAccount: 10,
    displayNameLength: 64,
    envelopesPerSend: 100,
    eventsPerFrame: 500,
    frameBytes: MIB,
    handleLength: { max: 32, min: 3 },
    messageLength: 8000,
    oneTimePreKeys: 100,
    relayRetentionMs: 30 * DAY_MS,
    retiredDevices: 20,
    signInCodeDigits: 6,
} as const;
