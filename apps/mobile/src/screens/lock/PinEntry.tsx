import { normalizeTyped, PIN_DIGITS } from "@ems/client";
import { range } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useT } from "../../i18n";
import { DigitKeys } from "../../platform/DigitKeys";
import { palette, space } from "../../theme";
import { type CornerKey, Keypad } from "./Keypad";

export interface EntryProps {
    /** Takes the place of what was typed, and blocks all input. */
    countdown?: ReactNode;
    /** What was typed is cleared when this settles. */
    onSubmit: (typed: string) => Promise<void>;
}

interface Props extends EntryProps {
    corner?: CornerKey | undefined;
    /** The last digit submits. Without it, any allowed length can be submitted by a key. */
    digits?: number | undefined;
    shuffled?: boolean | undefined;
}

export function PinEntry({
    corner,
    countdown,
    digits,
    onSubmit,
    shuffled = false,
}: Props): ReactElement {
    const t = useT();
    const [typed, setTyped] = useState("");
    const [isBusy, setBusy] = useState(false);
    const length = digits ?? PIN_DIGITS.max;
    const isBlocked = isBusy || !!countdown;
    const canSubmit = digits === undefined && typed.length >= PIN_DIGITS.min;

    function submit(pin: string): void {
        setBusy(true);
        void onSubmit(pin).finally(() => {
            setTyped("");
            setBusy(false);
        });
    }

    function change(text: string): void {
        if (isBlocked) return;
        const pin = normalizeTyped(text).replace(/\D/g, "").slice(0, length);
        setTyped(pin);
        if (pin.length === digits) submit(pin);
    }

    function enter(): void {
        if (canSubmit && !isBlocked) submit(typed);
    }

    return (
        <View style={styles.entry}>
            <DigitKeys onChange={change} onEnter={enter} typed={typed} />
            <View style={styles.display}>
                {countdown ?? (
                    <View
                        accessible
                        aria-label={
                            isBusy
                                ? t("lock.checking")
                                : t("lock.digitsEntered", {
                                      count: typed.length,
                                  })
                        }
                        aria-live="polite"
                        role="status"
                        style={styles.marks}
                    >
                        {range(length).map((index) => (
                            <View
                                key={index}
                                style={[
                                    styles.mark,
                                    index < typed.length && styles.filled,
                                ]}
                            />
                        ))}
                    </View>
                )}
            </View>
            <Keypad
                corner={
                    canSubmit
                        ? {
                              icon: "arrow-forward",
                              label: t("common.continue"),
                              onPress: enter,
                          }
                        : corner
                }
                disabled={isBlocked}
                onDelete={() => {
                    change(typed.slice(0, -1));
                }}
                onDigit={(digit) => {
                    change(typed + digit);
                }}
                shuffled={shuffled}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    display: { alignItems: "center", justifyContent: "center", minHeight: 48 },
    entry: { gap: space.lg },
    filled: { backgroundColor: palette.accent, borderColor: palette.accent },
    mark: {
        borderColor: palette.secondary,
        borderWidth: 1,
        height: 14,
        width: 14,
    },
    marks: { flexDirection: "row", gap: 14 },
});
