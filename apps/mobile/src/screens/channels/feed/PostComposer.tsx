import { LIMITS, type Message, textOf, withoutMarks } from "@ems/client";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMessenger } from "../../../app/hooks";
import { IconButton, Text } from "../../../components";
import { useT } from "../../../i18n";
import { palette, space } from "../../../theme";
import { previewOf } from "../../chats/preview";
import {
    Composer,
    ComposerContext,
    type ComposerHandle,
} from "../../chats/timeline";
import { useDraft } from "../../chats/useDraft";
import { MediaComposer } from "../../media";
import { PostText } from "./PostText";

export function EditComposer({
    message,
    onDone,
}: {
    message: Message;
    onDone: () => void;
}): ReactElement {
    const t = useT();
    const { channels } = useMessenger();
    const composer = useRef<ComposerHandle>(null);
    const original = textOf(message.content);
    const [typed, setTyped] = useState(original);
    useEffect(() => {
        composer.current?.focus();
    }, []);

    return (
        <Composer
            above={
                <>
                    <ComposerContext
                        cancelLabel={t("channels.composer.cancelEdit")}
                        onCancel={onDone}
                        text={previewOf(t, message)}
                        title={t("channels.composer.editing")}
                    />
                    <Rendering text={typed} />
                </>
            }
            hasAttachment={message.content.kind === "attachment"}
            initialText={original}
            label={t("channels.composer.edit")}
            maxLength={LIMITS.messageLength}
            onChangeText={setTyped}
            onSend={async (text) => {
                if (text !== original)
                    await channels.posts.edit(
                        message.conversationId,
                        message.id,
                        text,
                    );
                onDone();
            }}
            ref={composer}
        />
    );
}

export function PostComposer({
    channelId,
    onPost,
}: {
    channelId: string;
    onPost: () => void;
}): ReactElement {
    const t = useT();
    const { channels } = useMessenger();
    const draft = useDraft(channelId);
    const [typed, setTyped] = useState(draft.initial.text);
    const [silent, setSilent] = useState(false);

    return (
        <MediaComposer
            above={<Rendering text={typed} />}
            accessories={
                <IconButton
                    icon={
                        silent ? "notifications-off" : "notifications-outline"
                    }
                    label={t(
                        silent
                            ? "channels.composer.notify"
                            : "channels.composer.silence",
                    )}
                    onPress={() => {
                        setSilent(!silent);
                    }}
                    tone={silent ? "accent" : "secondary"}
                />
            }
            conversationId={channelId}
            initialText={draft.initial.text}
            label={t(
                silent ? "channels.post.silent" : "channels.composer.post",
            )}
            maxLength={LIMITS.messageLength}
            onChangeText={(text) => {
                setTyped(text);
                draft.update({ text });
            }}
            onSend={(content) => {
                onPost();
                return content.kind === "text"
                    ? channels.posts.sendText(channelId, content.text, {
                          silent,
                      })
                    : channels.posts.send(channelId, content, { silent });
            }}
        />
    );
}

/** How the post will look, once it has any formatting. */
function Rendering({ text }: { text: string }): null | ReactElement {
    const t = useT();
    if (text.length > LIMITS.messageLength || withoutMarks(text) === text)
        return null;
    return (
        <View style={styles.rendering}>
            <Text variant="section">{t("channels.composer.preview")}</Text>
            <PostText lines={4} text={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    rendering: {
        borderBottomColor: palette.hairline,
        borderBottomWidth: 1,
        gap: 2,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
});
