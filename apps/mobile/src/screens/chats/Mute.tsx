import {
    type Conversation,
    DAY_MS,
    HOUR_MS,
    MUTED_FOR_GOOD,
} from "@ems/client";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import { ActionSheet, SettingsRow } from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

const DURATIONS = [HOUR_MS, 8 * HOUR_MS, 7 * DAY_MS];

export function isMuted({ mutedUntil }: Conversation): boolean {
    return mutedUntil !== null && mutedUntil > Date.now();
}

export function MuteRow({ chat }: { chat: Conversation }): ReactElement {
    const t = useT();
    const format = useFormat();
    const [choosing, setChoosing] = useState(false);
    const until = isMuted(chat) ? chat.mutedUntil : null;
    const isTimed = until !== null && until !== MUTED_FOR_GOOD;

    return (
        <>
            <SettingsRow
                help={
                    isTimed
                        ? t("chats.mute.until", {
                              time: format.dateTime(until),
                          })
                        : undefined
                }
                icon="notifications-off-outline"
                label={t("chats.mute.label")}
                onPress={() => {
                    setChoosing(true);
                }}
                value={t(until === null ? "common.off" : "common.on")}
            />
            {choosing && (
                <MuteSheet
                    chat={chat}
                    onClose={() => {
                        setChoosing(false);
                    }}
                />
            )}
        </>
    );
}

export function MuteSheet({
    chat,
    onClose,
}: {
    chat: Conversation;
    onClose: () => void;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const { timeline } = useMessenger();
    const mute = useAction((until: null | number) =>
        timeline.mute(chat.id, until),
    ).run;

    return (
        <ActionSheet
            actions={[
                isMuted(chat) && {
                    icon: "notifications-outline",
                    label: t("chats.mute.undo"),
                    onPress() {
                        mute(null);
                    },
                },
                ...DURATIONS.map((ms) => ({
                    icon: "time-outline" as const,
                    label: t("chats.mute.for", {
                        duration: format.duration(ms),
                    }),
                    onPress() {
                        mute(Date.now() + ms);
                    },
                })),
                {
                    icon: "notifications-off-outline",
                    label: t("chats.mute.always"),
                    onPress() {
                        mute(MUTED_FOR_GOOD);
                    },
                },
            ]}
            onClose={onClose}
            title={t("chats.mute.label")}
        />
    );
}
