import { delay } from "es-toolkit";

const ITEMS_PER_STEP = 25;

/** `map` for key work, which can take milliseconds an item. The screen gets a turn between steps. */
export async function mapInSteps<Item, Result>(
    items: readonly Item[],
    work: (item: Item, index: number) => Result,
): Promise<Result[]> {
    const results: Result[] = [];
    for (const [index, item] of items.entries()) {
        if (index > 0 && index % ITEMS_PER_STEP === 0) await delay(0);
        results.push(work(item, index));
    }
    return results;
}
