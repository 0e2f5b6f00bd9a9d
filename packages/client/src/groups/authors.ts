import type { Profile } from "@ems/protocol";

import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Groups } from "./types.ts";

import { refreshPerson } from "../chats/direct-chat.ts";

export function createAuthors(
    { lifetime, storage }: Core,
    directory: Directory,
): Groups["authors"] {
    const state = createStore(() => ({ byId: new Map<string, Profile>() }));
    const asked = new Set<string>();

    function show(profile: Profile): void {
        if (lifetime.isOver()) return;
        state.setState(({ byId }) => ({
            byId: new Map(byId).set(profile.id, profile),
        }));
    }

    directory.onUpdate((tx, { profile }) => {
        if (asked.has(profile.id))
            tx.afterCommit(() => {
                show(profile);
            });
        return Promise.resolve();
    });
    lifetime.onEnd(() => {
        state.setState({ byId: new Map() });
    });

    return {
        load(userId) {
            if (asked.has(userId)) return;
            asked.add(userId);
            lifetime.background(async () => {
                const person = await storage.read((reader) =>
                    directory.find(reader, userId),
                );
                if (person) show(person.profile);
                await refreshPerson(directory, userId);
            });
        },
        state,
    };
}
