import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
    ActionSheet,
    IconButton,
    type SheetAction,
    Text,
} from "../../../components";
import { useT } from "../../../i18n";
import { feel } from "../../../lib/haptics";
import { palette, space } from "../../../theme";
import { EmojiButton } from "../emoji/EmojiButton";
import { EmojiSheet } from "../emoji/EmojiSheet";

interface Props {
    actions: readonly (false | SheetAction)[];
    onClose: () => void;
    /** A line of the message, to show which one this is about. */
    preview: string;
    /** Left out where reacting is not possible. */
    reactions?: Reacting | undefined;
}

interface Reacting {
    /** The only emoji on offer. Any emoji, if left out. */
    allowed?: readonly string[] | undefined;
    /** The user's own reaction so far. */
    chosen: null | string | undefined;
    /** Null takes the reaction back. */
    onReact: (emoji: null | string) => void;
}

const QUICK_REACTIONS = ["👍", "❤️", "😂", "😮", "🙏"];

/** The card that a long press opens: a row of reactions over the actions. */
export function MessageMenu({
    actions,
    onClose,
    preview,
    reactions,
}: Props): ReactElement {
    const t = useT();
    const [browsing, setBrowsing] = useState(false);

    function react(emoji: string): void {
        feel("key");
        onClose();
        reactions?.onReact(emoji === reactions.chosen ? null : emoji);
    }

    if (browsing) return <EmojiSheet onClose={onClose} onPick={react} />;

    const header = (
        <View style={styles.header}>
            {preview !== "" && (
                <Text
                    numberOfLines={2}
                    style={styles.preview}
                    variant="preview"
                >
                    {preview}
                </Text>
            )}
            {reactions && (
                <View
                    style={[
                        styles.reactions,
                        !reactions.allowed && styles.spread,
                    ]}
                >
                    {(reactions.allowed ?? QUICK_REACTIONS).map((emoji) => (
                        <EmojiButton
                            chosen={emoji === reactions.chosen}
                            emoji={emoji}
                            key={emoji}
                            label={t("timeline.reactWith", { emoji })}
                            onPick={react}
                        />
                    ))}
                    {!reactions.allowed && (
                        <IconButton
                            icon="add"
                            label={t("timeline.emoji.more")}
                            onPress={() => {
                                setBrowsing(true);
                            }}
                            variant="outline"
                        />
                    )}
                </View>
            )}
        </View>
    );
    return (
        <ActionSheet
            actions={actions}
            header={header}
            onClose={onClose}
            title={t("timeline.actions")}
        />
    );
}

const styles = StyleSheet.create({
    header: {
        borderBottomColor: palette.hairline,
        borderBottomWidth: 1,
        padding: space.sm,
    },
    preview: { margin: 6 },
    reactions: { flexDirection: "row", flexWrap: "wrap" },
    spread: { justifyContent: "space-between" },
});
