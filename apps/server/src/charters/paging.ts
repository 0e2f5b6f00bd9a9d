import { CHARTER_LIMITS } from "@ems/protocol";

/** Rows asked of the database at once. They can be large, so a page is read in small steps. */
export const BATCH_ROWS = 50;

/** What a row costs on the wire beyond its own bytes. */
const ROW_OVERHEAD_BYTES = 48;

/** What is left of one answer's size. Several reads may share it. */
export interface Budget {
    bytes: number;
}

interface Range {
    after: number;
    through: number;
}

export function pageBudget(): Budget {
    return { bytes: CHARTER_LIMITS.pageBytes };
}

/** Reads a range in order, up to the row that spends the budget. */
export async function readWithin<Row extends { position: number }>(
    budget: Budget,
    { after, through }: Range,
    readBatch: (range: Range) => Promise<Row[]>,
    sizeOf: (row: Row) => number,
    maxRows = Infinity,
): Promise<{ more: boolean; reached: number; rows: Row[] }> {
    const rows: Row[] = [];
    const isFull = (): boolean => budget.bytes <= 0 || rows.length >= maxRows;
    let reached = after;
    while (reached < through && !isFull()) {
        const batch = await readBatch({ after: reached, through });
        for (const row of batch) {
            if (isFull()) return { more: true, reached, rows };
            rows.push(row);
            budget.bytes -= sizeOf(row) + ROW_OVERHEAD_BYTES;
            reached = row.position;
        }
        if (batch.length < BATCH_ROWS) reached = through;
    }
    return {
        more: reached < through,
        reached: Math.min(reached, through),
        rows,
    };
}

/** Takes rows that were read with one to spare, to learn whether more follow. */
export function toPage<Row>(rows: Row[]): { more: boolean; rows: Row[] } {
    return {
        more: rows.length > CHARTER_LIMITS.page,
        rows: rows.slice(0, CHARTER_LIMITS.page),
    };
}
