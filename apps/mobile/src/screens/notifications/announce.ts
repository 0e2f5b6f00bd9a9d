import type { Client, Notice } from "@ems/client";

import type { Push } from "./push";

import { reportFailure } from "../../app/report";
import { getT } from "../../i18n";
import { notifier } from "../../platform/notifier";
import { presence } from "../../platform/presence";
import { previewOf } from "../chats/preview";

/** Shows a notification for each message, and takes their words back when the app locks. */
export function announceMessages(client: Client, push: Push): void {
    const previewed = new Set<string>();
    let last = Promise.resolve();

    /** In order, so that a preview on its way cannot outlast the lock that follows it. */
    function inTurn(work: () => Promise<void>): void {
        last = last.then(work).catch(reportFailure);
    }

    function show({ conversationId, preview }: Notice, quiet = false): void {
        const t = getT();
        const words = preview
            ? { body: previewOf(t, preview.message), title: preview.title }
            : { title: t("notifications.newMessage") };
        if (preview) previewed.add(conversationId);
        else previewed.delete(conversationId);
        inTurn(async () => {
            if ((await notifier.permission()) !== "granted") return;
            await notifier.show({
                ...words,
                category: t("notifications.channel"),
                conversationId,
                quiet,
            });
        });
    }

    function tidy(): void {
        const { status } = client.state.getState();
        if (status === "locked") {
            for (const conversationId of [...previewed])
                show({ conversationId }, true);
        } else if (
            status !== "open" ||
            presence.getState().visibility === "foreground"
        ) {
            previewed.clear();
            inTurn(() => notifier.dismissAll());
        }
    }

    push.onMessage((notice) => {
        if (!notice.withdraws) show(notice);
        else if (previewed.has(notice.conversationId)) show(notice, true);
    });
    client.state.subscribe(tidy);
    presence.subscribe(tidy);
    // Previews left by an earlier run, which this one cannot reword.
    inTurn(() => notifier.dismissAll());
}
