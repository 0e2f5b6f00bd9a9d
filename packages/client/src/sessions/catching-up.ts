import { mailboxEndSchema } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Core } from "../core.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Pairwise } from "./pairwise.ts";

import { ask } from "../charters/asking.ts";
import { triggerFor } from "../charters/retrying.ts";

/** True while the device is connected, and has stored all that was waiting for it. */
export function followCatchingUp(
    core: Core,
    pairwise: Pairwise,
): ReadonlyStore<boolean> {
    const { connection, lifetime, platform } = core;
    const isCaughtUp = createStore(() => false);
    /** Replaced whenever the answer may have gone stale. */
    let goal = { seq: Infinity };

    function update(): void {
        isCaughtUp.setState(pairwise.mailboxCursor() >= goal.seq);
    }

    const askForEnd = triggerFor(core, async () => {
        const asked = goal;
        asked.seq = await ask(core, mailboxEndSchema, { type: "mailbox.end" });
        update();
    });

    function startOver(): void {
        goal = { seq: Infinity };
        update();
        askForEnd("");
    }

    lifetime.onEnd(connection.state.subscribe(startOver));
    lifetime.onEnd(
        // A socket can die unnoticed while the app is suspended.
        platform.presence.subscribe((now, before) => {
            if (
                before.visibility === "background" &&
                now.visibility !== "background"
            )
                startOver();
        }),
    );
    pairwise.onStored(update);
    return isCaughtUp;
}
