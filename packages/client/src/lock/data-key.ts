import { fromBase64, randomKey, toBase64 } from "@ems/crypto";

import type { Platform } from "../platform.ts";

const DATA_KEY = "data-key.v1";

export async function eraseDataKey({ secrets }: Platform): Promise<void> {
    await secrets.delete(DATA_KEY);
}

/** The key that seals everything stored, made on first use. */
export async function loadDataKey({
    crypto,
    secrets,
}: Platform): Promise<Uint8Array> {
    const stored = await secrets.get(DATA_KEY);
    if (stored !== null) return fromBase64(stored);
    const key = randomKey(crypto);
    await secrets.set(DATA_KEY, toBase64(key));
    return key;
}
