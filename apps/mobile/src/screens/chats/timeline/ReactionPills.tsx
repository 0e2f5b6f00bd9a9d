import type { ReactElement, ReactNode } from "react";

import { Platform, StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { feel } from "../../../lib/haptics";
import { palette, radius, size, space, useAccent } from "../../../theme";

export interface ReactionTotal {
    count: number;
    emoji: string;
    mine: boolean;
}

interface Props {
    /** Adds a last pill that asks for a new reaction. */
    onAdd?: (() => void) | undefined;
    /** Without it the pills only show their totals. */
    onToggle?: ((reaction: ReactionTotal) => void) | undefined;
    reactions: readonly ReactionTotal[];
    /** At the far end of the row, such as a view count. */
    trailing?: ReactNode;
}

const PILL_HEIGHT = 28;
const REACH = (size.target - PILL_HEIGHT) / 2;

export function ReactionPills({
    onAdd,
    onToggle,
    reactions,
    trailing,
}: Props): null | ReactElement {
    const t = useT();
    const format = useFormat();
    const { accentEdge, accentTint } = useAccent();
    const tinted = { backgroundColor: accentTint, borderColor: accentEdge };
    if (reactions.length === 0 && !onAdd && !trailing) return null;

    return (
        <View style={styles.row}>
            {reactions.map((reaction) => {
                const { count, emoji, mine } = reaction;
                const total = format.count(count);
                const label = t("timeline.reaction", { count, emoji, total });
                const style = [styles.pill, mine && tinted];
                const face = <Text variant="small">{`${emoji} ${total}`}</Text>;
                return onToggle ? (
                    <Touchable
                        aria-label={label}
                        {...toggled(mine)}
                        key={emoji}
                        onPress={() => {
                            feel("key");
                            onToggle(reaction);
                        }}
                        reach={REACH}
                        style={style}
                    >
                        {face}
                    </Touchable>
                ) : (
                    <View
                        accessible
                        aria-label={label}
                        key={emoji}
                        role="img"
                        style={style}
                    >
                        {face}
                    </View>
                );
            })}
            {onAdd && (
                <Touchable
                    aria-label={t("timeline.addReaction")}
                    onPress={onAdd}
                    reach={REACH}
                    style={styles.pill}
                >
                    <Icon name="happy-outline" size={16} />
                </Touchable>
            )}
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}

/** The state of a toggle button, which browsers and phones name differently. */
export function toggled(isOn: boolean): Record<string, boolean> {
    return { [Platform.OS === "web" ? "aria-pressed" : "aria-selected"]: isOn };
}

const styles = StyleSheet.create({
    pill: {
        alignItems: "center",
        backgroundColor: palette.panel,
        borderColor: palette.hairline,
        borderRadius: radius.round,
        borderWidth: 1,
        justifyContent: "center",
        minHeight: PILL_HEIGHT,
        minWidth: size.target,
        paddingHorizontal: 9,
    },
    row: {
        alignItems: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        gap: 6,
        paddingVertical: space.xs,
    },
    trailing: { marginLeft: "auto" },
});
