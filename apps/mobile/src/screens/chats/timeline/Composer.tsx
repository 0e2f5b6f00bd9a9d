import {
    type ComponentRef,
    type ReactElement,
    type ReactNode,
    type Ref,
    useImperativeHandle,
    useRef,
    useState,
} from "react";
import {
    Platform,
    StyleSheet,
    type TextInput,
    type TextInputKeyPressEvent,
    useWindowDimensions,
    View,
} from "react-native";

import { IconButton, Input, Text } from "../../../components";
import { useT } from "../../../i18n";
import { feel } from "../../../lib/haptics";
import { useAction } from "../../../lib/useAction";
import { palette, space } from "../../../theme";
import { EmojiSheet } from "../emoji/EmojiSheet";

export interface ComposerHandle {
    focus: () => void;
}

interface Props {
    /** Over the field: a `ComposerContext`, or attachments. */
    above?: ReactNode;
    /** Icon buttons inside the field, before the emoji button. */
    accessories?: ReactNode;
    /** True while there is something besides text to send. */
    hasAttachment?: boolean | undefined;
    /** Takes the send button's place while there is nothing to send. */
    idleAction?: ReactNode;
    /** To replace the text later, change the composer's `key`. */
    initialText?: string | undefined;
    label?: string | undefined;
    /** Before the field, such as an attach button. */
    leading?: ReactNode;
    maxLength: number;
    /** Every change of the text, including its clearing on a send. */
    onChangeText?: ((text: string) => void) | undefined;
    /** If it rejects, the text comes back and a toast says why. */
    onSend: (text: string) => Promise<unknown>;
    ref?: Ref<ComposerHandle> | undefined;
}

/** What Safari reports for the Enter that ends a composition, with `isComposing` already false. */
const IME_KEY_CODE = 229;

/** On a narrow screen, a text this long gets the width of one of the buttons beside it. */
const CRAMPED = { characters: 24, width: 360 };

export function Composer({
    above,
    accessories,
    hasAttachment = false,
    idleAction,
    initialText = "",
    label,
    leading,
    maxLength,
    onChangeText,
    onSend,
    ref,
}: Props): ReactElement {
    const t = useT();
    const input = useRef<ComponentRef<typeof TextInput>>(null);
    const caret = useRef({
        end: initialText.length,
        start: initialText.length,
    });
    const latest = useRef(initialText);
    const [text, setText] = useState(initialText);
    const [pickingEmoji, setPickingEmoji] = useState(false);
    const isEmpty = text.trim() === "" && !hasAttachment;
    const excess = text.trim().length - maxLength;
    const isCramped =
        useWindowDimensions().width < CRAMPED.width &&
        text.length > CRAMPED.characters;
    const canSend = !isEmpty && excess <= 0;

    // After a sheet that asked for the focus has closed and let go of it.
    const focus = () => {
        requestAnimationFrame(() => input.current?.focus());
    };
    useImperativeHandle(ref, () => ({ focus }));

    function change(next: string): void {
        latest.current = next;
        setText(next);
        onChangeText?.(next);
    }

    const send = useAction(async () => {
        if (!canSend) return;
        feel("send");
        change("");
        input.current?.focus();
        try {
            await onSend(text.trim());
        } catch (error) {
            change(text + latest.current);
            throw error;
        }
    });

    function sendOnEnter(event: TextInputKeyPressEvent): void {
        const key: Partial<
            Record<"isComposing" | "key" | "keyCode" | "shiftKey", unknown>
        > = event.nativeEvent;
        if (
            key.key !== "Enter" ||
            key.shiftKey ||
            key.isComposing ||
            key.keyCode === IME_KEY_CODE
        )
            return;
        event.preventDefault();
        send.run();
    }

    function insert(emoji: string): void {
        const { end, start } = caret.current;
        setPickingEmoji(false);
        change(text.slice(0, start) + emoji + text.slice(end));
        caret.current = {
            end: start + emoji.length,
            start: start + emoji.length,
        };
        focus();
    }

    // With a touch screen, a keyboard would come up over the messages.
    const autoFocus =
        Platform.OS === "web" && matchMedia("(pointer: fine)").matches;
    const name = label ?? t("timeline.message");
    return (
        <View style={styles.composer}>
            {above}
            {excess > 0 && (
                <Text
                    role="alert"
                    style={styles.excess}
                    tone="danger"
                    variant="detail"
                >
                    {t("timeline.tooLong", { count: excess })}
                </Text>
            )}
            <View style={styles.row}>
                {leading}
                <View style={[styles.field, !leading && styles.inset]}>
                    <Input
                        aria-label={name}
                        autoFocus={autoFocus}
                        invalid={excess > 0}
                        multiline
                        onChangeText={change}
                        onSelectionChange={({ nativeEvent }) => {
                            caret.current = nativeEvent.selection;
                        }}
                        placeholder={name}
                        ref={input}
                        style={styles.input}
                        trailing={
                            <View
                                style={[
                                    styles.accessories,
                                    isCramped && styles.stacked,
                                ]}
                            >
                                {accessories}
                                <IconButton
                                    icon="happy-outline"
                                    label={t("timeline.emoji.insert")}
                                    onPress={() => {
                                        setPickingEmoji(true);
                                    }}
                                    tone="secondary"
                                />
                            </View>
                        }
                        value={text}
                        {...(Platform.OS === "web" && {
                            onKeyPress: sendOnEnter,
                            rows: 1,
                        })}
                    />
                </View>
                {isEmpty && idleAction ? (
                    idleAction
                ) : (
                    <IconButton
                        disabled={!canSend}
                        icon="arrow-up"
                        label={t("timeline.send")}
                        onPress={send.run}
                        variant={canSend ? "filled" : "outline"}
                    />
                )}
            </View>
            {pickingEmoji && (
                <EmojiSheet
                    onClose={() => {
                        setPickingEmoji(false);
                    }}
                    onPick={insert}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    accessories: { alignSelf: "flex-end", flexDirection: "row" },
    composer: {
        backgroundColor: palette.panel,
        borderTopColor: palette.hairline,
        borderTopWidth: 1,
    },
    excess: { paddingHorizontal: space.md, paddingTop: space.sm },
    field: { flex: 1 },
    input: {
        lineHeight: 22,
        maxHeight: 154,
        paddingRight: 0,
        // A phone's field grows with its text by itself.
        ...(Platform.OS === "web" && { fieldSizing: "content" }),
    },
    inset: { marginLeft: 5 },
    row: {
        alignItems: "flex-end",
        flexDirection: "row",
        gap: 5,
        paddingHorizontal: 5,
        paddingVertical: 7,
    },
    stacked: { flexDirection: "column" },
});
