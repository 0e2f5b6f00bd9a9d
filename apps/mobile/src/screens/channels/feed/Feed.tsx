import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { OpenChannel } from "../WithChannel";

import { Button } from "../../../components";
import { useT } from "../../../i18n";
import { useLeave } from "../../charters/useLeave";
import { History, type HistoryHandle } from "../../chats/History";
import { BottomBar } from "../../chats/timeline";
import { useMessage } from "../../chats/useMessage";
import { MuteBar } from "./MuteBar";
import { NoPosts } from "./NoPosts";
import { PinnedBar } from "./PinnedBar";
import { allowedNow, Post } from "./Post";
import { EditComposer, PostComposer } from "./PostComposer";
import { PostMenu } from "./PostMenu";
import { useViews } from "./useViews";

interface Props extends OpenChannel {
    /** The post to open at. */
    postId: string | undefined;
}

export function Feed({ channel, charter, chat, postId }: Props): ReactElement {
    const history = useRef<HistoryHandle>(null);
    const [menuId, setMenuId] = useState<string>();
    const [editedId, setEditedId] = useState<string>();
    const { can, id } = channel;
    const onSeen = useViews(channel);
    const menuPost = useMessage(id, menuId);
    const edited = useMessage(id, editedId);
    const isEditing = edited !== undefined && allowedNow(channel, edited).edit;
    const canPost = can({ type: "post" });

    return (
        <>
            <PinnedBar
                channel={channel}
                onOpen={(pinnedId) => history.current?.jumpTo(pinnedId)}
            />
            <History
                chatId={id}
                empty={<NoPosts channel={channel} />}
                key={postId}
                messageId={postId}
                onSeen={onSeen}
                ref={history}
                renderMessage={(message) => (
                    <Post
                        channel={channel}
                        message={message}
                        onMenu={setMenuId}
                    />
                )}
                unreadLabel="channels.newPosts"
            />
            {isEditing && (
                <EditComposer
                    key={edited.id}
                    message={edited}
                    onDone={() => {
                        setEditedId(undefined);
                    }}
                />
            )}
            {/* Hidden and not removed, so that a half-written post is still there afterwards. */}
            <View style={isEditing && styles.hidden}>
                {canPost ? (
                    <PostComposer
                        channelId={id}
                        onPost={() => history.current?.showLatest()}
                    />
                ) : (
                    <ReaderBar charter={charter} chat={chat} />
                )}
            </View>
            {menuPost && (
                <PostMenu
                    channel={channel}
                    message={menuPost}
                    onClose={() => {
                        setMenuId(undefined);
                    }}
                    onEdit={() => {
                        setEditedId(menuPost.id);
                    }}
                />
            )}
        </>
    );
}

function ReaderBar({
    charter,
    chat,
}: Omit<OpenChannel, "channel">): ReactElement {
    const t = useT();
    const leave = useLeave(charter);
    const { standing } = charter;
    if (standing === "member") return <MuteBar chat={chat} />;
    return (
        <BottomBar text={t(`channels.standing.${standing}.body`)}>
            <Button
                busy={leave.pending}
                compact
                label={leave.label}
                onPress={leave.run}
                variant="outline"
            />
        </BottomBar>
    );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
