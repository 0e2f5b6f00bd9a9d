/** A blob that a chat or group brings is fetched at once if it is no larger than this. */
const EAGER_BYTES = 10 * 1024 * 1024;

const gain = `
    INSERT INTO blobs (name, state, owed) VALUES (
        NEW.blob,
        iif(
            CAST(substr(NEW.blob, 66) AS INTEGER) <= ${EAGER_BYTES}
                AND (SELECT type FROM conversations WHERE id = NEW.conversation_id) != 'channel',
            'wanted',
            'absent'
        ),
        'release'
    ) ON CONFLICT (name) DO UPDATE SET state = excluded.state, owed = excluded.owed
        WHERE state = 'dropped';
    UPDATE blobs SET uses = uses + 1, draft_of = NULL, sealed = NULL WHERE name = NEW.blob;`;

const lose = `UPDATE blobs SET uses = uses - 1 WHERE name = OLD.blob;`;

/** Once a message is sent, removing it here must not take the blob from its recipients. */
const handOver = `
    UPDATE blobs SET owed = NULL
    WHERE name = NEW.blob AND owed = 'withdraw' AND NEW.state NOT IN ('sending', 'failed');`;

/** Triggers count each blob's messages, so that no way of removing a message can forget its file. */
export const media = [
    `ALTER TABLE messages ADD COLUMN blob TEXT`,
    `CREATE TABLE blobs (
        name TEXT PRIMARY KEY,
        folder TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
        state TEXT NOT NULL,
        owed TEXT,
        uses INTEGER NOT NULL DEFAULT 0,
        draft_of TEXT UNIQUE REFERENCES conversations ON DELETE SET NULL,
        sealed BLOB,
        chore TEXT AS (CASE
            WHEN uses = 0 AND draft_of IS NULL AND state != 'dropped' THEN 'drop'
            WHEN state = 'wanted' THEN 'fetch'
            WHEN state = 'dropped' OR (state = 'stored' AND owed = 'release') THEN 'tell'
        END)
    ) STRICT`,
    `CREATE INDEX blob_chores ON blobs (chore) WHERE chore IS NOT NULL`,
    `CREATE TRIGGER blob_added AFTER INSERT ON messages WHEN NEW.blob IS NOT NULL
        BEGIN ${gain} ${handOver} END`,
    `CREATE TRIGGER blob_removed AFTER DELETE ON messages WHEN OLD.blob IS NOT NULL
        BEGIN ${lose} END`,
    `CREATE TRIGGER blob_replacing AFTER UPDATE OF blob ON messages
        WHEN NEW.blob IS NOT NULL AND NEW.blob IS NOT OLD.blob BEGIN ${gain} END`,
    `CREATE TRIGGER blob_replaced AFTER UPDATE OF blob ON messages
        WHEN OLD.blob IS NOT NULL AND NEW.blob IS NOT OLD.blob BEGIN ${lose} END`,
    `CREATE TRIGGER blob_sent AFTER UPDATE OF state ON messages WHEN NEW.blob IS NOT NULL
        BEGIN ${handOver} END`,
];
