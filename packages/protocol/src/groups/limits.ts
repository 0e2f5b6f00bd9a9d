export const GROUP_LIMITS = {
    addedAtOnce: 200,
    /** Sender keys in one event. */
    keyCopies: 500,
    keyCopyBytes: 1024,
    members: 10_000,
    /** Receipts and typing are for groups up to this size. */
    smallGroup: 100,
} as const;
