export const resending = [
    `CREATE TABLE kept (
        id TEXT PRIMARY KEY,
        sent_at INTEGER NOT NULL,
        sealed BLOB NOT NULL
    ) STRICT`,
    `CREATE INDEX kept_by_age ON kept (sent_at)`,
];
