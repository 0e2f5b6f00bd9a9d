const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads out devices that all lost the same server. */
export function backoffMs(earlierFailures: number): number {
    const ceiling = FIRST_DELAY_MS * 2 ** earlierFailures;
    return Math.min(ceiling, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
}
