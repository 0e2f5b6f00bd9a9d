import type { Plan } from "@ems/protocol";

export const PLAN_MONTHS: Record<Plan, number> = {
    month: 1,
    quarter: 3,
    year: 12,
};

/** The first end of a period after `time`. Counted from the start, so that the 31st outlives February. */
export function periodEnd(plan: Plan, startsAt: number, time: number): number {
    for (let periods = 1; ; periods += 1) {
        const end = addMonths(startsAt, periods * PLAN_MONTHS[plan]);
        if (end > time) return end;
    }
}

function addMonths(time: number, months: number): number {
    const date = new Date(time);
    const day = date.getUTCDate();
    // Day 0 is the last day of the month before.
    date.setUTCMonth(date.getUTCMonth() + months + 1, 0);
    return date.setUTCDate(Math.min(day, date.getUTCDate()));
}
