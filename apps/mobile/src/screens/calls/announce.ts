import type { CallsState, Client, Ring } from "@ems/client";

import { isEqual } from "es-toolkit";

import type { CallWords } from "../../platform/calls/system";
import type { Push } from "../notifications/push";

import { reportFailure } from "../../app/report";
import { getT } from "../../i18n";
import { callAlerts } from "../../platform/calls/alerts";
import { notifier } from "../../platform/notifier";
import { presence } from "../../platform/presence";

/** Rings, with a notification when nobody is looking, and keeps a call alive in the background. */
export function announceCalls(client: Client, push: Push): void {
    let last = Promise.resolve();
    let ring: Ring | undefined;
    let shown: CallWords | undefined;

    /** In order, so that a name on its way cannot outlast the lock that follows it. */
    function inTurn(work: () => Promise<void>): void {
        last = last.then(work).catch(reportFailure);
    }

    function ringWords(): CallWords | undefined {
        if (!ring || presence.getState().visibility === "foreground")
            return undefined;
        const t = getT();
        const state = client.state.getState();
        const chat =
            state.status === "open" &&
            client.notifications.state.getState().previews
                ? state.messenger.timeline.list
                      .getState()
                      .byId.get(ring.conversationId)
                : undefined;
        const words = {
            category: t("calls.channel"),
            title: t("calls.incoming.any"),
        };
        return chat
            ? { ...words, body: words.title, title: chat.title }
            : words;
    }

    function showRing(): void {
        const words = ringWords();
        if (isEqual(words, shown)) return;
        shown = words;
        inTurn(async () => {
            const isAllowed = (await notifier.permission()) === "granted";
            await callAlerts.showRing(isAllowed ? words : undefined);
        });
    }

    push.onRing((next) => {
        ring = next;
        showRing();
    });
    client.state.subscribe(showRing);
    presence.subscribe(showRing);

    client.calls.state.subscribe((now, before) => {
        if (toneOf(now) !== toneOf(before)) callAlerts.sound(toneOf(now));
        if (isOngoing(now) === isOngoing(before)) return;
        const title = getT()("calls.ongoing");
        inTurn(() =>
            callAlerts.showOngoing(
                isOngoing(now) ? { category: title, title } : undefined,
            ),
        );
    });
    client.calls.onMissed((conversationId) => {
        const t = getT();
        inTurn(async () => {
            if ((await notifier.permission()) !== "granted") return;
            await notifier.show({
                category: t("notifications.channel"),
                conversationId,
                title: t("calls.missed"),
            });
        });
    });
}

/** Not before the microphone is open: Android refuses the service until then. */
function isOngoing({ call }: CallsState): boolean {
    return !!call && call.phase !== "starting" && call.phase !== "ended";
}

function toneOf({
    call,
    ring,
}: CallsState): "ringback" | "ringtone" | undefined {
    if (ring) return "ringtone";
    return call?.phase === "calling" ? "ringback" : undefined;
}
