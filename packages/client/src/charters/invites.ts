import { linkKeys, linkSecret, randomId, toBase64 } from "@ems/crypto";
import {
    CHARTER_LIMITS,
    charterRoutes,
    demand,
    inviteStatus,
    linkNameSchema,
    parseInput,
} from "@ems/protocol";
import { sortBy } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Acting, CharterHost } from "./host.ts";
import type { InviteLink, Invites } from "./types.ts";

import { linkTo } from "./entrance.ts";

const MANAGE = { type: "manage" } as const;

export function createInvites(core: Core, host: CharterHost): Invites {
    const { clock, crypto } = core;

    async function makeRoom(acting: Acting): Promise<void> {
        const { links } = acting.charter;
        if (Object.keys(links).length < CHARTER_LIMITS.links) return;
        const keys = (await listInvites(core, acting))
            .filter(({ key, status }) => status !== "active" && key in links)
            .map(({ key }) => key);
        if (keys.length > 0) await acting.append({ keys, type: "revoke" });
    }

    return {
        async create(id, { approval, expiresAt, maxUses, name: typed }) {
            const name = parseInput(linkNameSchema, typed);
            const createdAt = clock.now();
            demand(
                (expiresAt ?? Infinity) > createdAt,
                "expiresAt: In the past",
            );
            const terms = { approval, expiresAt, maxUses };
            const nonce = randomId(crypto);
            return host.act(id, MANAGE, async (acting) => {
                const secret = linkSecret(crypto, acting.me, id, nonce);
                const { sealing, signing } = linkKeys(crypto, secret, id);
                const key = toBase64(signing.publicKey);
                if (!(key in acting.charter.links)) {
                    await makeRoom(acting);
                    const sealingKey = toBase64(sealing.publicKey);
                    const epochKey = approval
                        ? null
                        : await host.keyForLink(acting, sealingKey);
                    const link = { ...terms, epochKey, nonce, sealingKey };
                    await acting.append({ key, link, type: "link" }, name);
                }
                const url = linkTo(core, id, secret);
                return {
                    ...terms,
                    createdAt,
                    key,
                    name,
                    status: "active",
                    url,
                    uses: 0,
                };
            });
        },
        list: (id) =>
            host.act(id, MANAGE, (acting) => listInvites(core, acting)),
        revoke: (id, key) =>
            host.act(id, MANAGE, async (acting) => {
                if (!(key in acting.charter.links)) return;
                await acting.append({ keys: [key], type: "revoke" });
            }),
    };
}

/** The keys of the links that still let people in without approval. */
export async function openLinks(core: Core, acting: Acting): Promise<string[]> {
    const open = Object.entries(acting.charter.links)
        .filter(([, { approval }]) => !approval)
        .map(([key]) => key);
    if (open.length === 0) return [];
    return (await listInvites(core, acting))
        .filter(({ key, status }) => status === "active" && open.includes(key))
        .map(({ key }) => key);
}

async function listInvites(
    core: Core,
    { charter, me }: Acting,
): Promise<InviteLink[]> {
    const { clock, crypto, http } = core;
    const { links } = await http.call(charterRoutes.links, {
        conversationId: charter.id,
    });
    const invites = links.map((use) => {
        const { revokedAt, ...shown } = use;
        const link = charter.links[use.key];
        // The signed terms count, so that the relay cannot keep a link alive.
        const status = inviteStatus({ ...use, ...link }, clock.now());
        const secret =
            link?.maker === me.memberKey && status === "active"
                ? linkSecret(crypto, me, charter.id, link.nonce)
                : undefined;
        const url = secret && linkTo(core, charter.id, secret);
        return { ...shown, approval: link?.approval ?? false, status, url };
    });
    return sortBy(invites, [
        ({ status }) => Number(status !== "active"),
        ({ createdAt }) => -createdAt,
    ]);
}
