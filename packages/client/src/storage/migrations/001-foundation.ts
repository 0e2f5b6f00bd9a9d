export const foundation = [
    `CREATE TABLE records (
        kind TEXT NOT NULL,
        id TEXT NOT NULL,
        sealed BLOB NOT NULL,
        PRIMARY KEY (kind, id)
    ) STRICT`,
    `CREATE TABLE conversations (
        id TEXT PRIMARY KEY,
        type TEXT NOT NULL,
        active_at INTEGER NOT NULL,
        pinned_at INTEGER,
        muted_until INTEGER,
        sealed BLOB NOT NULL
    ) STRICT`,
    `CREATE TABLE messages (
        number INTEGER PRIMARY KEY,
        conversation_id TEXT NOT NULL REFERENCES conversations ON DELETE CASCADE,
        id TEXT NOT NULL,
        position INTEGER NOT NULL,
        author_id TEXT NOT NULL,
        sent_at INTEGER NOT NULL,
        state TEXT NOT NULL,
        unread INTEGER NOT NULL,
        burn_at INTEGER,
        sealed BLOB NOT NULL,
        UNIQUE (conversation_id, id)
    ) STRICT`,
    `CREATE INDEX messages_in_order ON messages (conversation_id, position)`,
    `CREATE INDEX messages_unread ON messages (conversation_id, position) WHERE unread = 1`,
    `CREATE INDEX messages_burning ON messages (burn_at) WHERE burn_at IS NOT NULL`,
    `CREATE TABLE outbox (
        number INTEGER PRIMARY KEY AUTOINCREMENT,
        conversation_id TEXT NOT NULL,
        message_id TEXT,
        courier TEXT NOT NULL,
        queued_at INTEGER NOT NULL,
        failed INTEGER NOT NULL DEFAULT 0,
        sealed BLOB NOT NULL
    ) STRICT`,
    `CREATE INDEX outbox_lanes ON outbox (conversation_id, failed, number)`,
];
