import type { ReactElement } from "react";

import { StyleSheet, TextInput } from "react-native";

export interface DigitKeysProps {
    onChange: (typed: string) => void;
    onEnter: () => void;
    typed: string;
}

/** Listens to a hardware keyboard. A phone sends its keys only to a field, so this is an unseen one. */
export function DigitKeys({
    onChange,
    onEnter,
    typed,
}: DigitKeysProps): ReactElement {
    return (
        <TextInput
            aria-hidden
            autoComplete="off"
            autoFocus
            caretHidden
            contextMenuHidden
            importantForAutofill="no"
            onChangeText={onChange}
            onSubmitEditing={onEnter}
            secureTextEntry
            showSoftInputOnFocus={false}
            style={styles.unseen}
            submitBehavior="submit"
            testID="digit-keys"
            value={typed}
        />
    );
}

const styles = StyleSheet.create({
    unseen: { height: 1, opacity: 0, position: "absolute", width: 1 },
});
