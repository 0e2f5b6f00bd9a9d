import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "./Icon";

import { palette, radius, size, space } from "../theme";
import { Sheet } from "./overlays/Sheet";
import { SettingsRow } from "./SettingsRow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
    help?: string | undefined;
    label: string;
    value: Value;
}

interface Choice<Value> {
    label: string;
    onChange: (value: Value) => void;
    options: readonly Option<Value>[];
    value: undefined | Value;
}

interface OptionRowProps<Value> extends Choice<Value> {
    disabled?: boolean | undefined;
    help?: string | undefined;
    icon: IconName;
}

/** Radio buttons, laid out in place. */
export function OptionList<Value>({
    label,
    onChange,
    options,
    paired = false,
    value,
}: Choice<Value> & {
    /** Two to a row, for many short options. */
    paired?: boolean | undefined;
}): ReactElement {
    return (
        <View
            aria-label={label}
            role="radiogroup"
            style={[styles.list, paired && styles.pairs]}
        >
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        aria-checked={chosen}
                        key={option.label}
                        onPress={() => {
                            onChange(option.value);
                        }}
                        role="radio"
                        style={[
                            styles.option,
                            paired && styles.half,
                            chosen && styles.chosen,
                        ]}
                    >
                        <View style={styles.text}>
                            <Text variant={paired ? "small" : "label"}>
                                {option.label}
                            </Text>
                            {option.help !== undefined && (
                                <Text variant="detail">{option.help}</Text>
                            )}
                        </View>
                        <View
                            style={[styles.ring, chosen && styles.chosenRing]}
                        />
                    </Touchable>
                );
            })}
        </View>
    );
}

/** A settings row that shows the current option, and opens the others in a sheet. */
export function OptionRow<Value>({
    disabled,
    help,
    icon,
    ...choice
}: OptionRowProps<Value>): ReactElement {
    const [open, setOpen] = useState(false);
    const current = choice.options.find(({ value }) => value === choice.value);
    return (
        <>
            <SettingsRow
                disabled={disabled}
                help={help}
                icon={icon}
                label={choice.label}
                onPress={() => {
                    setOpen(true);
                }}
                value={current?.label}
            />
            {open && (
                <OptionSheet
                    {...choice}
                    onClose={() => {
                        setOpen(false);
                    }}
                />
            )}
        </>
    );
}

export function OptionSheet<Value>({
    onChange,
    onClose,
    ...choice
}: Choice<Value> & { onClose: () => void }): ReactElement {
    return (
        <Sheet onClose={onClose} title={choice.label}>
            <OptionList
                {...choice}
                onChange={(value) => {
                    onClose();
                    onChange(value);
                }}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    chosen: {
        backgroundColor: palette.accentWash,
        borderColor: palette.accentEdge,
    },
    chosenRing: { borderColor: palette.accentText, borderWidth: 6 },
    half: {
        flexBasis: "40%",
        flexGrow: 1,
        gap: space.xs,
        minHeight: size.target,
        paddingHorizontal: space.md,
    },
    list: { gap: space.sm },
    option: {
        alignItems: "center",
        backgroundColor: palette.card,
        borderColor: palette.hairline,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        minHeight: 50,
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
    pairs: { flexDirection: "row", flexWrap: "wrap" },
    ring: {
        borderColor: palette.secondary,
        borderRadius: radius.round,
        borderWidth: 1,
        height: 20,
        width: 20,
    },
    text: { alignItems: "flex-start", flexGrow: 1, flexShrink: 1 },
});
