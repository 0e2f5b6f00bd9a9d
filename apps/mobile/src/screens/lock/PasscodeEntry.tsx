import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CornerKey } from "./Keypad";
import type { EntryProps } from "./PinEntry";

import { Button, TextField } from "../../components";
import { useT } from "../../i18n";
import { space } from "../../theme";

interface Props extends EntryProps {
    action: string;
    alternative?: CornerKey | undefined;
}

export function PasscodeEntry({
    action,
    alternative,
    countdown,
    onSubmit,
}: Props): ReactElement {
    const t = useT();
    const [typed, setTyped] = useState("");
    const [isBusy, setBusy] = useState(false);
    const canSubmit = typed.trim() !== "" && !countdown;

    function submit(): void {
        if (!canSubmit || isBusy) return;
        setBusy(true);
        void onSubmit(typed).finally(() => {
            setTyped("");
            setBusy(false);
        });
    }

    return (
        <View style={styles.entry}>
            {countdown ?? (
                <TextField
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    autoFocus
                    importantForAutofill="no"
                    label={t("lock.passcode.name")}
                    onChangeText={setTyped}
                    onSubmitEditing={submit}
                    secureTextEntry
                    submitBehavior="submit"
                    value={typed}
                />
            )}
            <Button
                busy={isBusy}
                disabled={!canSubmit}
                label={action}
                onPress={submit}
            />
            {alternative && (
                <Button
                    {...alternative}
                    disabled={!!countdown}
                    variant="outline"
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ entry: { gap: space.md } });
