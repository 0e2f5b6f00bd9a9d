export const erasure = [
    `ALTER TABLE outbox ADD COLUMN copy_of TEXT`,
    `CREATE TABLE tombstones (
        conversation_id TEXT NOT NULL,
        message_id TEXT NOT NULL,
        user_id TEXT NOT NULL,
        fate TEXT NOT NULL,
        at INTEGER NOT NULL,
        PRIMARY KEY (conversation_id, message_id, user_id, fate)
    ) STRICT`,
    `CREATE INDEX tombstones_by_user ON tombstones (conversation_id, user_id)`,
    `CREATE TABLE clock_reading (
        id INTEGER PRIMARY KEY,
        at INTEGER NOT NULL,
        uptime_ms REAL NOT NULL,
        uptime_source TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE compaction_due (id INTEGER PRIMARY KEY) STRICT`,
];
