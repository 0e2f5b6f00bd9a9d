import type {
    Message,
    TimelineMessage,
    TimelineState,
    TimelineWindow,
} from "@ems/client";

import {
    type ReactElement,
    type ReactNode,
    type Ref,
    useEffect,
    useImperativeHandle,
    useRef,
    useState,
} from "react";

import { useMessenger } from "../../app/hooks";
import { ErrorState, LoadingState, useToast } from "../../components";
import { type StringKey, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { isNotice } from "./preview";
import { type Entry, Timeline, type TimelineHandle } from "./timeline";

export interface HistoryHandle {
    /** Scrolls to a message, however far back, and lights it up. */
    jumpTo: (messageId: string) => void;
    showLatest: () => void;
}

interface Props {
    chatId: string;
    /** Shown while there are no messages. */
    empty: ReactElement;
    /** The message to open at. */
    messageId?: string | undefined;
    /** The messages really on screen. They are marked as read in any case. */
    onSeen?: ((messages: TimelineMessage[]) => void) | undefined;
    ref?: Ref<HistoryHandle> | undefined;
    renderMessage: (message: TimelineMessage, startsRun: boolean) => ReactNode;
    /** A plural string for the divider over what is unread. */
    unreadLabel?: StringKey | undefined;
}

/** A conversation's stored messages on a `Timeline`: loading, paging, jumping and marking as read. */
export function History({
    chatId,
    empty,
    messageId,
    onSeen,
    ref,
    renderMessage,
    unreadLabel = "chats.newMessages",
}: Props): ReactElement {
    const t = useT();
    const toast = useToast();
    const { timeline } = useMessenger();
    const list = useRef<TimelineHandle>(null);
    const [attempt, setAttempt] = useState(0);
    const [opened, setOpened] = useState<
        TimelineState & { window: TimelineWindow }
    >();
    // Each leap to a stretch that was not loaded starts a new list.
    const [leap, setLeap] = useState<{ count: number; to?: string }>();

    useEffect(() => {
        const window = timeline.open(chatId, messageId);
        const stop = window.state.subscribe((state) => {
            setOpened({ ...state, window });
        });
        return () => {
            stop();
            window.close();
        };
    }, [attempt, chatId, messageId, timeline]);

    const count = (leap?.count ?? 0) + 1;
    const jumpTo = useAction(async (to: string) => {
        if (list.current?.reveal(to)) return;
        if (await opened?.window.jumpTo(to)) setLeap({ count, to });
        else toast(t("chats.quote.missing"), "danger");
    }).run;
    const skipToLatest = useAction(async () => {
        await opened?.window.jumpToLatest();
        setLeap({ count });
    }).run;
    const loadOlder = useAction(async () => opened?.window.loadOlder()).run;
    const loadNewer = useAction(async () => opened?.window.loadNewer()).run;
    const markRead = useAction((position: number) =>
        timeline.markRead(chatId, position),
    ).run;
    useImperativeHandle(ref, () => ({
        jumpTo,
        showLatest: () => list.current?.showLatest(),
    }));

    if (!opened || opened.status === "loading") return <LoadingState />;
    if (opened.status === "error")
        return (
            <ErrorState
                error={undefined}
                onRetry={() => {
                    setAttempt(attempt + 1);
                }}
            />
        );
    const { firstUnread, hasNewer, hasOlder, messages } = opened;
    if (messages.length === 0) return empty;

    return (
        <Timeline
            describe={describe}
            focusId={leap ? leap.to : messageId}
            items={messages}
            key={leap?.count}
            newer={hasNewer ? { load: loadNewer, skipToLatest } : undefined}
            onLoadOlder={hasOlder ? loadOlder : undefined}
            onSeen={(seen) => {
                const newest = seen.filter(({ unread }) => unread).at(-1);
                if (newest) markRead(newest.position);
                onSeen?.(seen);
            }}
            ref={list}
            renderItem={renderMessage}
            unread={
                firstUnread && !leap
                    ? {
                          firstId: firstUnread.id,
                          label: t(unreadLabel, { count: firstUnread.count }),
                      }
                    : undefined
            }
        />
    );
}

function describe(message: Message): Entry {
    return {
        at: message.sentAt,
        author: isNotice(message) ? null : message.authorId,
        id: message.id,
    };
}
