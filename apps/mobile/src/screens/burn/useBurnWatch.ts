import { isUnopened, type Message } from "@ems/client";
import { useEffect, useEffectEvent, useRef } from "react";

import { useMessenger } from "../../app/hooks";
import { useAction } from "../../lib/useAction";
import { useIsWatched } from "../../lib/useIsWatched";
import { onScreenshot } from "../../platform/screenshots";

/**
 * Give the result whatever messages are on screen. It opens the burn messages that are only text,
 * and tells their senders of a screenshot.
 */
export function useBurnWatch(chatId: string): (seen: Message[]) => void {
    const { chats } = useMessenger();
    const isWatched = useIsWatched();
    const onScreen = useRef<string[]>([]);
    const reveal = useAction((ids: string[]) => chats.reveal(chatId, ids));
    const report = useAction(() =>
        chats.reportScreenshot(chatId, onScreen.current),
    );
    const reportNow = useEffectEvent(() => {
        report.run();
    });

    useEffect(
        () => (isWatched ? onScreenshot(reportNow) : undefined),
        [isWatched],
    );

    return (seen) => {
        onScreen.current = seen.map(({ id }) => id);
        const waiting = seen.filter(
            (message) => isUnopened(message) && message.content.kind === "text",
        );
        if (waiting.length > 0) reveal.run(waiting.map(({ id }) => id));
    };
}
