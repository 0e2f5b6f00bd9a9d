import type { Channel } from "@ems/client";
import type { ReactElement } from "react";

import { Identity, Text } from "../../components";
import { type Format, type Translate, useFormat, useT } from "../../i18n";
import { LinkedText } from "../chats/timeline";
import { useChannelAvatar } from "./useChannel";

type Described = Pick<Channel, "id" | "memberCount" | "profile" | "visibility">;

/** "12.4K subscribers". */
export function audience(t: Translate, format: Format, count: number): string {
    return t("channels.subscribers", { count, short: format.count(count) });
}

/** The top of a screen about a channel. Only a private one is ever called encrypted. */
export function ChannelAbout({
    channel,
}: {
    channel: Described;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const { id, memberCount, profile, visibility } = channel;
    const isPrivate = visibility === "private";
    return (
        <>
            <Identity
                {...useChannelAvatar(id, profile)}
                detail={
                    isPrivate
                        ? t("channels.encrypted")
                        : [
                              t("channels.visibility.public"),
                              `@${profile.handle ?? ""}`,
                              audience(t, format, memberCount),
                          ].join(" · ")
                }
                detailIcon={isPrivate ? "lock-closed" : undefined}
            />
            {profile.description !== "" && (
                <Text selectable>
                    <LinkedText text={profile.description} />
                </Text>
            )}
        </>
    );
}

export function ChannelTitle({ channel }: { channel: Channel }): ReactElement {
    const t = useT();
    const format = useFormat();
    const { id, memberCount, profile, standing, visibility } = channel;
    const parts = [
        t(`channels.visibility.${visibility}`),
        standing === "member" && audience(t, format, memberCount),
    ];
    return (
        <Identity
            {...useChannelAvatar(id, profile)}
            compact
            detail={parts.filter(Boolean).join(" · ")}
            detailIcon={visibility === "private" ? "lock-closed" : undefined}
        />
    );
}
