import { deletionRoutes, ProtocolError } from "@ems/protocol";

import type { Core } from "../core.ts";

import { isTransient } from "../errors.ts";
import { defineSingleRecord } from "../storage/records.ts";

/** Runs the request that deletes the account, and erases this device if it took effect. */
export type EraseAfter = (request: () => Promise<unknown>) => Promise<void>;

/** The account that this device asked to delete. Without it, the relay's word erases nothing. */
const asked = defineSingleRecord<null | string>("deletion-asked");

/** A deleted account's token is void, so a lost reply looks like being signed out. */
export function createEraseAfter(core: Core): EraseAfter {
    const { http, identity, lifetime, logins, storage } = core;
    let isAsking = false;

    const remember = (userId: null | string): Promise<void> =>
        storage.write((tx) => asked.put(tx, userId));
    const isDeleted = async (userId: string): Promise<boolean> =>
        (await http.call(deletionRoutes.isDeleted, { userId })).deleted;

    const settle = lifetime.coalesce(async () => {
        const userId = await storage.read((reader) => asked.get(reader));
        if (!userId || isAsking) return;
        await ((await isDeleted(userId)) ? core.erase() : remember(null));
    });
    settle();
    lifetime.onEnd(
        logins.state.subscribe(({ login }) => {
            if (!login) settle();
        }),
    );

    return async (request) => {
        const { userId } = identity.get();
        isAsking = true;
        try {
            await remember(userId);
            await request().catch(async (error: unknown) => {
                const isRefusal =
                    error instanceof ProtocolError &&
                    !isTransient(error) &&
                    error.code !== "unauthorized";
                if (isRefusal) await remember(null);
                if (isRefusal || !(await isDeleted(userId))) throw error;
            });
            await core.erase();
        } finally {
            isAsking = false;
        }
    };
}
