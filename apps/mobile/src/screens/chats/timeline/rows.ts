import { startOfDay } from "../../../i18n";

export interface Entry {
    at: number;
    /** Who wrote it. Null for a notice, which belongs to no run. */
    author: null | string;
    id: string;
}

export interface Row<Item> {
    at: number;
    id: string;
    item: Item;
    startsDay: boolean;
    /** Whether it gets an avatar and a heading of its own. */
    startsRun: boolean;
}

const RUN_GAP_MS = 5 * 60_000;

/** Decides where days and runs of one author begin. Items are oldest first. */
export function toRows<Item>(
    items: readonly Item[],
    describe: (item: Item) => Entry,
    firstUnreadId: string | undefined,
): Row<Item>[] {
    let previous: Entry | undefined;
    return items.map((item) => {
        const entry = describe(item);
        const { at, author, id } = entry;
        const startsDay =
            !previous || startOfDay(previous.at) !== startOfDay(at);
        const continuesRun =
            !startsDay &&
            id !== firstUnreadId &&
            previous?.author === author &&
            Math.abs(at - previous.at) < RUN_GAP_MS;
        previous = entry;
        return { at, id, item, startsDay, startsRun: !continuesRun };
    });
}
