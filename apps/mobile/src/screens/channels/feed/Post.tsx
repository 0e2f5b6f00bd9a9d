import {
    type Channel,
    type ChannelPreview,
    type Message,
    postActions,
    postReactions,
    textOf,
} from "@ems/client";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMessenger } from "../../../app/hooks";
import { Icon, Text } from "../../../components";
import { codeText, useFormat, useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { space } from "../../../theme";
import { Translated } from "../../ai/Translated";
import { previewOf } from "../../chats/preview";
import {
    MessageRow,
    Notice,
    ReactionPills,
    SendFailure,
    Ticks,
} from "../../chats/timeline";
import { isMedia, MessageMedia } from "../../media";
import { useChannelAvatar } from "../useChannel";
import { PostText } from "./PostText";

interface FrameProps {
    below?: ReactNode;
    channel: Pick<ChannelPreview, "id" | "profile" | "settings">;
    message: Message;
    onMenu?: (() => void) | undefined;
    onReact?: ((emoji: null | string) => void) | undefined;
}

interface Props {
    channel: Channel;
    message: Message;
    onMenu: (postId: string) => void;
}

/** A post in the feed of a channel that the user is in. */
export const Post = memo(function Post({
    channel,
    message,
    onMenu,
}: Props): ReactElement {
    const { channels } = useMessenger();
    const react = useAction((emoji: null | string) =>
        channels.posts.react(channel.id, message.id, emoji),
    );
    return (
        <PostFrame
            below={
                message.state === "failed" && (
                    <Failure channel={channel} message={message} />
                )
            }
            channel={channel}
            message={message}
            onMenu={() => {
                onMenu(message.id);
            }}
            onReact={allowedNow(channel, message).react ? react.run : undefined}
        />
    );
});

export function allowedNow(
    channel: Channel,
    message: Message,
): ReturnType<typeof postActions> {
    return postActions(channel, message, Date.now());
}

/** How a post looks. Without handlers it can only be read, as in a preview. */
export function PostFrame({
    below,
    channel,
    message,
    onMenu,
    onReact,
}: FrameProps): ReactElement {
    const t = useT();
    const avatar = useChannelAvatar(channel.id, channel.profile);
    const { content, post, sentAt, state } = message;
    if (content.kind === "deleted")
        return <Notice text={t("channels.post.deleted")} />;

    const text = textOf(content);
    const isOnItsWay = state === "sending" || state === "failed";
    return (
        <MessageRow
            above={<MessageMedia message={message} onMenu={onMenu} />}
            at={sentAt}
            author={avatar}
            below={
                <>
                    <Translated message={message} />
                    {!isOnItsWay && (
                        <ReactionPills
                            onAdd={onReact && onMenu}
                            onToggle={
                                onReact &&
                                (({ emoji, mine }) => {
                                    onReact(mine ? null : emoji);
                                })
                            }
                            reactions={postReactions(message, channel.settings)}
                            trailing={<Signature message={message} />}
                        />
                    )}
                    {below}
                </>
            }
            note={
                post?.editedAt === undefined
                    ? undefined
                    : t("channels.post.edited")
            }
            onMenu={onMenu}
            startsRun
            status={
                <>
                    {post?.pinned && (
                        <Icon
                            label={t("channels.post.pinned")}
                            name="bookmark"
                            size={12}
                            tone="secondary"
                        />
                    )}
                    {post?.silent && (
                        <Icon
                            label={t("channels.post.silent")}
                            name="notifications-off"
                            size={12}
                            tone="secondary"
                        />
                    )}
                    {isOnItsWay && <Ticks state={state} />}
                </>
            }
        >
            {text === "" ? (
                !isMedia(content) && (
                    <Text variant="preview">{previewOf(t, message)}</Text>
                )
            ) : (
                <PostText text={text} />
            )}
        </MessageRow>
    );
}

function Failure({
    channel,
    message: { failure, id },
}: Omit<Props, "onMenu">): ReactElement {
    const t = useT();
    const { timeline } = useMessenger();
    const retry = useAction(() => timeline.retry(channel.id, id));
    if (!channel.can({ type: "post" }))
        return (
            <Text role="alert" tone="danger" variant="detail">
                {t("channels.post.refused")}
            </Text>
        );
    return (
        <SendFailure
            onRetry={retry.run}
            reason={failure && codeText(t, failure)}
        />
    );
}

/** Who posted it, if the channel says, and how many have seen it. */
function Signature({ message: { post } }: { message: Message }): ReactElement {
    const t = useT();
    const format = useFormat();
    const views = post?.tally.views ?? 0;
    return (
        <View style={styles.signature}>
            {post?.authorName !== undefined && (
                <Text numberOfLines={1} style={styles.author} variant="detail">
                    {post.authorName}
                </Text>
            )}
            {views > 0 && (
                <View
                    accessible
                    aria-label={t("channels.post.views", { count: views })}
                    role="img"
                    style={styles.views}
                >
                    <Icon name="eye-outline" size={14} tone="secondary" />
                    <Text variant="detail">{format.count(views)}</Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    author: { maxWidth: 140 },
    signature: { alignItems: "center", flexDirection: "row", gap: space.sm },
    views: { alignItems: "center", flexDirection: "row", gap: space.xs },
});
