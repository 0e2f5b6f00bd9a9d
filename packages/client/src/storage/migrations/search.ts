/** A page holds this many message numbers. */
export const SEARCH_PAGE_SIZE = 1000;

const dropPageOf = (row: "NEW" | "OLD"): string =>
    `BEGIN DELETE FROM search_pages WHERE page = ${row}.number / ${SEARCH_PAGE_SIZE}; END`;

/** A page goes in the very statement that changes one of its messages, with or without the key. */
export const search = [
    `CREATE TABLE search_pages (page INTEGER PRIMARY KEY, sealed BLOB NOT NULL) STRICT`,
    `CREATE TRIGGER search_after_insert AFTER INSERT ON messages ${dropPageOf("NEW")}`,
    `CREATE TRIGGER search_after_update AFTER UPDATE OF sealed ON messages ${dropPageOf("OLD")}`,
    `CREATE TRIGGER search_after_delete AFTER DELETE ON messages ${dropPageOf("OLD")}`,
];
