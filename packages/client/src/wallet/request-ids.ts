import type { Primitives } from "@ems/crypto";

import { randomId } from "@ems/crypto";

import { isTransient } from "../errors.ts";

type Send = <T>(
    details: object,
    request: (id: string) => Promise<T>,
) => Promise<T>;

/** A request that got no answer may have taken effect, so the user's next try goes under the same id. */
export function createRequestIds(crypto: Primitives): Send {
    const unanswered = new Map<string, string>();
    return async (details, request) => {
        const key = JSON.stringify(details);
        const id = unanswered.get(key) ?? randomId(crypto);
        unanswered.set(key, id);
        try {
            const answer = await request(id);
            unanswered.delete(key);
            return answer;
        } catch (error) {
            if (!isTransient(error)) unanswered.delete(key);
            throw error;
        }
    };
}
