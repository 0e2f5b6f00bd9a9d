import { localTime } from "@ems/client";

import type { Format } from "../../i18n";

export function dayFromNow(days: number): string {
    const date = new Date();
    return localTime(date.setDate(date.getDate() + days)).slice(0, 10);
}

export function dueText(format: Format, due: string): string {
    const [day = "", time] = due.split(" ");
    const at = new Date(`${day}T${time ?? "12:00"}:00`).getTime();
    return time ? format.dateTime(at) : format.date(at);
}

/** A task with no time is due until its day ends. */
export function isOverdue(due: string): boolean {
    return due !== "" && due < localTime(Date.now()).slice(0, due.length);
}
