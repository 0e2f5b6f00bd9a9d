import type { Translate } from "./translate";

/** Moments are milliseconds since 1970. */
export interface Format {
    /** A running time: "0:27", "1:02:03". */
    clock: (ms: number) => string;
    /** "12.4K". */
    count: (count: number) => string;
    date: (at: number) => string;
    dateTime: (at: number) => string;
    /** "Today", "Yesterday", or the date. */
    day: (at: number) => string;
    /** In the largest unit that is exact: "30 seconds", "1 hour". */
    duration: (ms: number) => string;
    number: (value: number) => string;
    /** As short as is clear in a list: the time today, the weekday this week, else the date. */
    recent: (at: number) => string;
    size: (bytes: number) => string;
    time: (at: number) => string;
}

const DAY_MS = 86_400_000;
const TIME_UNITS = [
    ["days", 86_400],
    ["hours", 3600],
    ["minutes", 60],
] as const;
const SIZE_UNITS = [
    ["gigabytes", 2 ** 30],
    ["megabytes", 2 ** 20],
    ["kilobytes", 2 ** 10],
] as const;

export function clock(ms: number): string {
    const seconds = Math.max(0, Math.ceil(ms / 1000));
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / 60);
    const padded = (value: number) => String(value % 60).padStart(2, "0");
    return hours > 0
        ? `${hours}:${padded(minutes)}:${padded(seconds)}`
        : `${minutes}:${padded(seconds)}`;
}

export function createFormat(
    t: Translate,
    locale: string,
    uses24Hours: boolean | null,
): Format {
    const dates = (options: Intl.DateTimeFormatOptions) => {
        const formatter = new Intl.DateTimeFormat(locale, options);
        return (at: number) => formatter.format(at);
    };
    const numbers = (options: Intl.NumberFormatOptions) => {
        const formatter = new Intl.NumberFormat(locale, options);
        return (value: number) => formatter.format(value);
    };
    const timeParts: Intl.DateTimeFormatOptions = {
        hour: "numeric",
        minute: "2-digit",
        ...(uses24Hours !== null && { hourCycle: uses24Hours ? "h23" : "h12" }),
    };
    const dateParts = {
        day: "numeric",
        month: "short",
        year: "numeric",
    } as const;
    const time = dates(timeParts);
    const date = dates(dateParts);
    const weekday = dates({ weekday: "short" });
    const shortDate = dates({
        day: "numeric",
        month: "numeric",
        year: "2-digit",
    });
    const number = numbers({ maximumFractionDigits: 1 });

    return {
        clock,
        count: numbers({ maximumFractionDigits: 1, notation: "compact" }),
        date,
        dateTime: dates({ ...dateParts, ...timeParts }),
        day(at) {
            const days = daysAgo(at);
            if (days === 0) return t("common.today");
            return days === 1 ? t("common.yesterday") : date(at);
        },
        duration(ms) {
            const seconds = Math.ceil(ms / 1000);
            const [unit, length] = TIME_UNITS.find(
                ([, each]) => seconds > 0 && seconds % each === 0,
            ) ?? ["seconds", 1];
            return t(`units.${unit}`, { count: seconds / length });
        },
        number,
        recent(at) {
            const days = daysAgo(at);
            if (days === 0) return time(at);
            return days > 0 && days < 7 ? weekday(at) : shortDate(at);
        },
        size(bytes) {
            const [unit, length] = SIZE_UNITS.find(
                ([, each]) => bytes >= each,
            ) ?? ["bytes", 1];
            return t(`units.${unit}`, { size: number(bytes / length) });
        },
        time,
    };
}

/** The local midnight that began this moment's day. */
export function startOfDay(at: number): number {
    return new Date(at).setHours(0, 0, 0, 0);
}

function daysAgo(at: number): number {
    // Rounded, because the day that the clocks change is not 24 hours long.
    return Math.round((startOfDay(Date.now()) - startOfDay(at)) / DAY_MS);
}
