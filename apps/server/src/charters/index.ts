import { charterRoutes, demand, sameMark } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { seatHeadOf } from "../channels/seat-log.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { requireVisible } from "./access.ts";
import { charterDeparture } from "./departure.ts";
import { discoverEndpoints } from "./discover.ts";
import { editConversation } from "./editing.ts";
import { endConversation } from "./ending.ts";
import { appendEntry, newEntryOf } from "./entries.ts";
import { joiningEndpoints } from "./joining.ts";
import { membershipEndpoints } from "./membership.ts";
import { oversightEndpoints } from "./oversight.ts";
import { createPurger } from "./purging.ts";
import { rolesOf } from "./roles.ts";

export function createCharters(services: Services): Feature {
    const { crypto, limiter } = services;
    const purger = createPurger(services);
    return {
        departure: charterDeparture(services),
        endpoints: [
            ...joiningEndpoints(services),
            ...membershipEndpoints(services),
            ...oversightEndpoints(services),
            ...discoverEndpoints(services),
            endpoint(charterRoutes.ownRoles, async (_, { userId }) => ({
                roles: await rolesOf(services.database.read, userId),
            })),

            endpoint(
                charterRoutes.append,
                async ({ conversationId, entry, linkName }, { userId }) => {
                    await limiter.take(RATES.charterEntries, userId);
                    await editConversation(
                        services,
                        { conversationId, userId },
                        async (edit) => {
                            const change = newEntryOf(
                                edit,
                                crypto,
                                entry,
                            )?.change;
                            if (!change) return;
                            await appendEntry(edit, crypto, entry, linkName);
                            demand(
                                change.type !== "epoch" &&
                                    change.type !== "reseed",
                                "New keys come with their wraps, by a re-key",
                            );
                            demand(
                                change.type !== "expel",
                                "A removal names its member, by the group's own route",
                            );
                            if (change.type !== "role" || !change.seats) return;
                            demand(
                                sameMark(change.seats, await seatHeadOf(edit)),
                                "The entry does not name the seat log's end",
                                "seats_changed",
                            );
                        },
                    );
                },
            ),

            endpoint(
                charterRoutes.delete,
                async ({ conversationId, proof }, { userId }) => {
                    await editConversation(
                        services,
                        { conversationId, userId },
                        async (edit) => {
                            // By account and not by key, so that an owner who has lost the key still can.
                            const owns = edit.conversation.ownerId === userId;
                            if (!owns) requireVisible(edit);
                            demand(
                                owns,
                                "Only the owner can delete it",
                                "forbidden",
                            );
                            await endConversation(edit, "deleted", proof);
                        },
                    );
                    await purger.clear(conversationId);
                },
            ),
        ],
        stop: purger.stop,
        sweep: purger.sweep,
    };
}
