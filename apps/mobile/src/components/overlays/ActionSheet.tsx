import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { space } from "../../theme";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { Sheet } from "./Sheet";

export interface SheetAction {
    danger?: boolean | undefined;
    disabled?: boolean | undefined;
    icon: IconName;
    label: string;
    onPress: () => void;
}

interface Props {
    /** `false` entries are left out, so that a list can be written with conditions. */
    actions: readonly (false | SheetAction)[];
    /** Takes the place of the title's row. */
    header?: ReactNode;
    onClose: () => void;
    title: string;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({
    actions,
    header,
    onClose,
    title,
}: Props): ReactElement {
    return (
        <Sheet bare={header !== undefined} onClose={onClose} title={title}>
            {header}
            <View
                style={
                    header === undefined
                        ? styles.underTitle
                        : styles.underHeader
                }
            >
                {actions
                    .filter((action) => action !== false)
                    .map(({ danger, disabled, icon, label, onPress }) => (
                        <Touchable
                            aria-label={label}
                            disabled={disabled}
                            key={label}
                            onPress={() => {
                                onClose();
                                onPress();
                            }}
                            style={styles.action}
                        >
                            <Icon
                                name={icon}
                                tone={danger ? "danger" : "secondary"}
                            />
                            <Text
                                style={styles.label}
                                tone={danger ? "danger" : "body"}
                                variant="message"
                            >
                                {label}
                            </Text>
                        </Touchable>
                    ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    action: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.gutter,
        minHeight: 48,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
    },
    label: { flex: 1 },
    underHeader: { paddingVertical: space.xs },
    underTitle: { marginBottom: -space.sm, marginHorizontal: -space.gutter },
});
