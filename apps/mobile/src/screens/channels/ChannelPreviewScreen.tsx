import type { StaticScreenProps } from "@react-navigation/native";

import { type ChannelPreview, parseInvite } from "@ems/client";
import { useQuery } from "@tanstack/react-query";
import { Fragment, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    Divider,
    EmptyState,
    type IconName,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
} from "../../components";
import { errorCode, errorText, useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { ReportRow } from "../charters/ReportRow";
import { useCharter } from "../charters/useCharter";
import { GroupPreview } from "../groups/GroupPreview";
import { audience, ChannelAbout } from "./ChannelIdentity";
import { PostFrame } from "./feed/Post";
import { isCurrent } from "./useChannel";

const POSTS_SHOWN = 20;

/** The refusals that trying again would not cure. */
const DEAD_ENDS = {
    banned: "ban-outline",
    invite_expired: "time-outline",
    invite_revoked: "unlink-outline",
    invite_used_up: "people-outline",
    link_invalid: "unlink-outline",
    not_found: "help-circle-outline",
    other_server: "server-outline",
    taken_down: "flag-outline",
} satisfies Record<string, IconName>;

/** `target` is a public channel's or group's id, or text that holds a link. */
export function ChannelPreviewScreen({
    route,
}: StaticScreenProps<{ target: string }>): ReactElement {
    const t = useT();
    const stack = useStack();
    const { channels, groups } = useMessenger();
    const { target } = route.params;
    const channelId = parseInvite(target)?.conversationId ?? target;
    const charter = useCharter(channelId);
    const isIn = isCurrent(charter);
    const preview = useQuery({
        enabled: !isIn,
        gcTime: 0,
        queryFn: () => channels.preview(target),
        queryKey: ["channel-preview", target],
    });
    const kind = (charter ?? preview.data)?.kind ?? "channel";
    const join = useAction(async () => {
        try {
            await (kind === "group" ? groups : channels).join(target);
        } catch (error) {
            // The invite may have ended since it was opened.
            void preview.refetch();
            throw error;
        }
    });

    useEffect(() => {
        if (!isIn) return;
        if (kind === "group")
            stack.replace("Conversation", { chatId: channelId });
        else stack.replace("Channel", { channelId });
    }, [channelId, isIn, kind, stack]);

    const code = errorCode(preview.error);
    if (isDeadEnd(code)) {
        return (
            <Screen title={t("channels.preview.title")}>
                <EmptyState
                    action={{
                        label: t("channels.preview.discover"),
                        onPress() {
                            stack.popTo("Tabs", { screen: "Discover" });
                        },
                    }}
                    body={errorText(t, preview.error)}
                    icon={DEAD_ENDS[code]}
                    title={t(`channels.preview.ended.${code}`)}
                />
            </Screen>
        );
    }
    return (
        <Screen
            banner={<OfflineBanner text={t("discover.offline")} />}
            footer={
                preview.data && (
                    <Button
                        busy={join.pending}
                        label={t(
                            preview.data.needsApproval
                                ? "channels.preview.ask"
                                : `${kind}s.preview.join`,
                        )}
                        onPress={join.run}
                    />
                )
            }
            title={t(`${kind}s.preview.title`)}
        >
            <Loaded query={preview}>
                {(found) =>
                    kind === "group" ? (
                        <GroupPreview group={found} />
                    ) : (
                        <Preview channel={found} />
                    )
                }
            </Loaded>
        </Screen>
    );
}

function isDeadEnd(code: string | undefined): code is keyof typeof DEAD_ENDS {
    return code !== undefined && Object.hasOwn(DEAD_ENDS, code);
}

function LatestPosts({ channel }: { channel: ChannelPreview }): ReactElement {
    const format = useFormat();
    const posts = channel.posts.slice(-POSTS_SHOWN).reverse();
    const days = posts.map(({ sentAt }) => format.day(sentAt));
    return (
        <View style={styles.posts}>
            {posts.map((message, index) => (
                <Fragment key={message.id}>
                    {days[index] !== days[index - 1] && (
                        <View style={styles.day}>
                            <Divider label={format.day(message.sentAt)} />
                        </View>
                    )}
                    <PostFrame channel={channel} message={message} />
                </Fragment>
            ))}
        </View>
    );
}

function Preview({ channel }: { channel: ChannelPreview }): ReactElement {
    const t = useT();
    const format = useFormat();
    const { history, id, memberCount, needsApproval, posts, visibility } =
        channel;
    const isPublic = visibility === "public";
    const why = isPublic ? history : "private";
    return (
        <>
            <ChannelAbout channel={channel} />
            {posts.length > 0 ? (
                <LatestPosts channel={channel} />
            ) : (
                <Section>
                    {!isPublic && (
                        <SettingsRow
                            help={t("channels.info.hiddenAudience")}
                            icon="people-outline"
                            label={audience(t, format, memberCount)}
                        />
                    )}
                    <SettingsRow
                        help={t(`channels.history.${history}.fact`)}
                        icon="eye-off-outline"
                        label={t(`channels.preview.noPosts.${why}`)}
                    />
                    {needsApproval && (
                        <SettingsRow
                            help={t("channels.preview.approvalHelp")}
                            icon="hourglass-outline"
                            label={t("channels.preview.approval")}
                        />
                    )}
                </Section>
            )}
            {isPublic && <ReportRow conversationId={id} kind="channel" />}
        </>
    );
}

const styles = StyleSheet.create({
    day: { paddingHorizontal: space.md, paddingTop: space.sm },
    posts: { marginHorizontal: -space.md },
});
