import { charterRoutes, RIGHTS } from "@ems/protocol";
import { expect, test } from "vitest";

import {
    ALLOWED,
    ROLES,
} from "../../../../packages/protocol/test/charters/role-table.ts";
import {
    publicChannel,
    react,
    startFresh,
    stranger,
} from "../channels/helpers.ts";
import { privateChannel, rekey, seat } from "../channels/private.ts";
import { sharedServer } from "../fixtures.ts";
import {
    addLink,
    append,
    joinChannel,
    outcomeOf,
    publish,
    setRole,
    signUp,
    withCard,
} from "../support/index.ts";

const server = sharedServer();

/** Each takes whatever it acts on from the scene, and sets up the rest as the owner. */
const ACTIONS = {
    async appointPoster({ actor, channel, newcomer }) {
        await setRole(channel, actor, await newcomer(), ["post"]);
    },
    async appointWithEveryRight({ actor, channel, newcomer }) {
        await setRole(channel, actor, await newcomer(), RIGHTS);
    },
    async approveRequest({ actor, channel, requester }) {
        await seat(channel, actor, [await requester()]);
    },
    async ban({ actor, channel, link, newcomer }) {
        await rekey(channel, actor, {
            ban: true,
            openLinks: [link.key],
            remove: await newcomer(),
        });
    },
    changeProfile: ({ actor, channel }) =>
        append(channel, actor, {
            profile: { ...channel.charter.profile, name: "New" },
            type: "profile",
        }),
    changeSettings: ({ actor, channel }) =>
        append(channel, actor, {
            settings: { reactions: "all", showAuthors: true },
            type: "settings",
        }),
    createLink: ({ actor, channel }) => addLink(channel, actor),
    async declineRequest({ call, requester }) {
        await call(charterRoutes.dismiss, {
            ban: false,
            userId: (await requester()).userId,
        });
    },
    deleteChannel: ({ call }) => call(charterRoutes.delete),
    deleteOthersPost: (scene) => actOnPost(scene, "delete"),
    async demoteFullAdmin({ actor, channel, newcomer }) {
        await setRole(channel, actor, await newcomer(RIGHTS), []);
    },
    demoteOwner: ({ actor, channel }) =>
        setRole(channel, actor, channel.owner, []),
    async demotePoster({ actor, channel, newcomer }) {
        await setRole(channel, actor, await newcomer(["post"]), []);
    },
    editOthersPost: (scene) => actOnPost(scene, "edit"),
    findMember: ({ call, poster }) =>
        call(charterRoutes.member, { userId: poster.userId }),
    listLinks: ({ call }) => call(charterRoutes.links),
    listSubscribers: ({ call }) =>
        call(charterRoutes.members, { standing: "member" }),
    async offerOwnership({ actor, channel, newcomer }) {
        await append(channel, actor, {
            heir: (await newcomer(RIGHTS)).memberKey,
            type: "offer",
        });
    },
    pin: (scene) => actOnPost(scene, "pin"),
    post: ({ actor, channel }) => publish(channel, actor),
    react: async ({ actor, channel, poster }) =>
        react(channel, actor, await publish(channel, poster), 1),
    readLog: ({ call }) => call(charterRoutes.deeds),
    async remove({ actor, channel, link, newcomer }) {
        await rekey(channel, actor, {
            openLinks: [link.key],
            remove: await newcomer(),
        });
    },
    async revokeLink({ actor, channel }) {
        await append(channel, actor, {
            keys: [(await addLink(channel, channel.owner)).key],
            type: "revoke",
        });
    },
    async unban({ call, channel, requester }) {
        const { userId } = await requester();
        await channel.owner.call(charterRoutes.dismiss, {
            ban: true,
            conversationId: channel.id,
            userId,
        });
        await call(charterRoutes.unban, { userId });
    },
};

async function actOnPost({ actor, channel, poster }, kind) {
    await publish(channel, actor, {
        about: await publish(channel, poster),
        kind,
    });
}

/** Tries every action, deleting the channel last. */
async function outcomesFor(chooseActor) {
    const { channel, link, owner } = await privateChannel(server.url, 0);
    const byApproval = await addLink(channel, owner, { approval: true });
    const requester = async () =>
        joinChannel(channel, await signUp(server.url), byApproval);
    async function newcomer(rights = []) {
        const member = await joinChannel(
            channel,
            await signUp(server.url),
            link,
        );
        await seat(channel, owner, [member]);
        if (rights.length > 0) await setRole(channel, owner, member, rights);
        return member;
    }
    const tools = {
        channel,
        link,
        newcomer,
        poster: await newcomer(["post"]),
        requester,
    };
    const actor = await chooseActor(tools);
    const call = (route, input) =>
        actor.call(route, { conversationId: channel.id, ...input });

    const outcomes = {};
    const { deleteChannel, ...others } = ACTIONS;
    for (const [name, act] of Object.entries({ ...others, deleteChannel })) {
        outcomes[name] = await outcomeOf(act({ ...tools, actor, call }));
    }
    return outcomes;
}

const expected = (outcome) =>
    Object.fromEntries(
        Object.entries(ALLOWED).map(([action, roles]) => [
            action,
            outcome(roles),
        ]),
    );

test.each(Object.entries(ROLES))(
    "the relay lets %s do what the table allows, and nothing else",
    async (role, rights) => {
        const outcomes = await outcomesFor(({ channel, newcomer }) =>
            role === "owner" ? channel.owner : newcomer(rights),
        );
        expect(outcomes).toEqual(
            expected((roles) => (roles.includes(role) ? "ok" : "forbidden")),
        );
    },
);

test("someone who has only asked to join can do nothing", async () => {
    expect(await outcomesFor(({ requester }) => requester())).toEqual(
        expected(() => "forbidden"),
    );
});

test("to a stranger the channel does not exist", async () => {
    expect(await outcomesFor(({ channel }) => stranger(channel))).toEqual(
        expected(() => "not_found"),
    );
});

test("a manager's rights do not survive starting fresh", async () => {
    const outcomes = await outcomesFor(async ({ channel, newcomer }) =>
        startFresh(channel, await newcomer(RIGHTS)),
    );
    expect(outcomes).toEqual({
        ...expected((roles) =>
            roles.includes("subscriber") ? "ok" : "forbidden",
        ),
        deleteChannel: "account_held",
    });
});

test("an admin's key from before starting fresh is of no use on another account", async () => {
    const { channel, owner } = await publicChannel(server.url, 0);
    const join = ({ call, card }) =>
        call(charterRoutes.join, {
            card,
            charterHead: channel.charter.head,
            conversationId: channel.id,
        });
    await join(await startFresh(channel, owner));

    const thief = withCard(await signUp(server.url), channel.id, owner.keys);
    expect(await outcomeOf(join(thief))).toBe("forbidden");
    expect(await outcomeOf(publish(channel, thief))).toBe("forbidden");
});
