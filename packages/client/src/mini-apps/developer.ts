import type { MiniAppForm, Offer, Registration } from "@ems/protocol";

import { randomId } from "@ems/crypto";
import { miniAppRoutes } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Deletion } from "../deletion/deletion.ts";

import { createRequestIds } from "../wallet/request-ids.ts";

export interface Developer {
    addOffer(offer: Omit<Offer, "id">): Promise<void>;
    registrations(): Promise<Registration[]>;
    removeOffer(offer: Offer): Promise<void>;
    /** Without `submit` it stays a draft, unless it was submitted before. Gives its id. */
    save(
        form: MiniAppForm,
        options: { miniAppId?: string | undefined; submit: boolean },
    ): Promise<string>;
    unregister(miniAppId: string): Promise<void>;
}

export function createDeveloper(
    { crypto, http }: Core,
    deletion: Deletion,
): Developer {
    const withId = createRequestIds(crypto);
    const registrations = async (): Promise<Registration[]> =>
        (await http.call(miniAppRoutes.registrations, {})).registrations;

    deletion.warnOf(async () =>
        (await registrations()).map(({ id, name }) => ({
            id,
            kind: "mini-app",
            name,
        })),
    );

    return {
        async addOffer(offer) {
            await http.call(miniAppRoutes.addOffer, {
                ...offer,
                id: randomId(crypto),
            });
        },
        registrations,
        async removeOffer({ id, miniAppId }) {
            await http.call(miniAppRoutes.removeOffer, { id, miniAppId });
        },
        save: (form, { miniAppId: existing, submit }) =>
            withId(form, async (id) => {
                const miniAppId = existing ?? id;
                await http.call(miniAppRoutes.register, {
                    ...form,
                    miniAppId,
                    submit,
                });
                return miniAppId;
            }),
        async unregister(miniAppId) {
            await http.call(miniAppRoutes.unregister, { miniAppId });
        },
    };
}
