import type { Message } from "@ems/client";

import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { useToast } from "../../components";
import { errorText, useT } from "../../i18n";

export interface MessageSearch {
    /** Newest first. They grow while the search runs. */
    hits: readonly Message[];
    running: boolean;
}

const TYPING_PAUSE_MS = 120;
const NOTHING: readonly Message[] = [];

/** Searches every conversation, or one. */
export function useMessageSearch(
    query: string,
    conversationId?: string,
): MessageSearch {
    const t = useT();
    const toast = useToast();
    const { timeline } = useMessenger();
    const words = query.trim();
    // Any change runs it again, so that a message that is gone leaves the results too.
    const chats = useStore(timeline.list, (list) => words && list.chats);
    const [found, setFound] = useState({
        done: true,
        hits: NOTHING,
        words: "",
    });

    useEffect(() => {
        if (words === "") return;
        const stop = new AbortController();
        const show = (hits: readonly Message[], done: boolean) => {
            if (stop.signal.aborted) return;
            setFound((shown) =>
                !done && shown.done && shown.words === words
                    ? shown
                    : { done, hits, words },
            );
        };
        const timer = setTimeout(() => {
            timeline
                .search(words, {
                    ...(conversationId !== undefined && { conversationId }),
                    onProgress(hits) {
                        show(hits, false);
                    },
                    signal: stop.signal,
                })
                .then(
                    (hits) => {
                        show(hits, true);
                    },
                    (error: unknown) => {
                        show(NOTHING, true);
                        if (!stop.signal.aborted)
                            toast(errorText(t, error), "danger");
                    },
                );
        }, TYPING_PAUSE_MS);
        return () => {
            clearTimeout(timer);
            stop.abort();
        };
    }, [chats, conversationId, t, timeline, toast, words]);

    if (found.words !== words) return { hits: NOTHING, running: words !== "" };
    return { hits: found.hits, running: !found.done };
}
