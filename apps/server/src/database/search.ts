import type { Expression, SqlBool } from "kysely";

import { foldText, normalizeTyped } from "@ems/protocol";
import { expressionBuilder, sql } from "kysely";

/** Longer than any profile that does not unfold, and short enough for a row of an index. */
const INDEXED_LENGTH = 700;

/** As `searchable`, for a column that is part of an index. */
export function indexable(text: string): string {
    return searchable(text).slice(0, INDEXED_LENGTH);
}

/**
 * Whether a column written by `searchable` holds every word of the query. Words match anywhere,
 * since many scripts put no spaces between them.
 */
export function matchesQuery(
    column: Expression<null | string>,
    query: string,
): Expression<SqlBool> {
    const patterns = searchable(query)
        .split(" ")
        .map((word) => word.replace(/^@/, "").replace(/[!%_]/g, "!$&"));
    return expressionBuilder().and(
        [...new Set(patterns)].map(
            (word) => sql<SqlBool>`${column} like ${`%${word}%`} escape '!'`,
        ),
    );
}

/** Blind to case, width, Latin accents, the script of digits and invisible word breaks. */
export function searchable(text: string): string {
    return foldText(normalizeTyped(text)).replace(/[\s\p{Cc}]+/gu, " ");
}
