import type { Conversation } from "@ems/client";

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    Field,
    Icon,
    SettingsRow,
    Sheet,
    Text,
    Touchable,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { useStack } from "../../navigation/useStack";
import { palette, radius, space } from "../../theme";
import {
    accentOf,
    accentSchema,
    presetOf,
    PRESETS,
    useMayChooseAccent,
} from "./themes";

const schema = z.object({ accent: accentSchema });

export function ThemeRow({ chat }: { chat: Conversation }): ReactElement {
    const t = useT();
    const [choosing, setChoosing] = useState(false);
    return (
        <>
            <SettingsRow
                help={t("chats.theme.help")}
                icon="color-palette-outline"
                label={t("chats.theme.label")}
                onPress={() => {
                    setChoosing(true);
                }}
                value={t(
                    `chats.theme.names.${presetOf(chat.theme) ?? "custom"}`,
                )}
            />
            {choosing && (
                <ThemeSheet
                    chat={chat}
                    onClose={() => {
                        setChoosing(false);
                    }}
                />
            )}
        </>
    );
}

function CustomAccent({
    current,
    onChoose,
}: {
    current: string;
    onChoose: (accent: string) => Promise<void>;
}): ReactElement {
    const t = useT();
    const [typed, setTyped] = useState(current);
    const form = useSchemaForm({
        defaultValues: { accent: current },
        onSubmit: ({ accent }) => onChoose(accent),
        schema,
    });
    const { data: color } = accentSchema.safeParse(typed);
    return (
        <>
            <Field
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                control={form.control}
                help={t("chats.theme.custom.help")}
                label={t("chats.theme.custom.label")}
                name="accent"
                onChangeText={setTyped}
                onSubmitEditing={form.submit}
                placeholder={t("chats.theme.custom.placeholder")}
                trailing={
                    <View
                        style={[
                            styles.sample,
                            {
                                backgroundColor:
                                    color && accentOf(color).accent,
                            },
                        ]}
                    />
                }
            />
            <Button
                busy={form.pending}
                label={t("chats.theme.custom.action")}
                onPress={form.submit}
                variant="outline"
            />
        </>
    );
}

function ThemeSheet({
    chat,
    onClose,
}: {
    chat: Conversation;
    onClose: () => void;
}): ReactElement {
    const t = useT();
    const { timeline } = useMessenger();
    const stack = useStack();
    const mayChooseAccent = useMayChooseAccent();
    const chosen = presetOf(chat.theme);

    async function choose(theme: string): Promise<void> {
        await timeline.setTheme(chat.id, theme);
        onClose();
    }
    const choosePreset = useAction(choose).run;

    return (
        <Sheet onClose={onClose} title={t("chats.theme.label")}>
            <View
                aria-label={t("chats.theme.label")}
                role="radiogroup"
                style={styles.presets}
            >
                {PRESETS.map((preset) => {
                    const { accent, accentText, accentWash } = accentOf(preset);
                    const isChosen = preset === chosen;
                    return (
                        <Touchable
                            aria-checked={isChosen}
                            key={preset}
                            onPress={() => {
                                choosePreset(preset);
                            }}
                            role="radio"
                            style={[
                                styles.preset,
                                { backgroundColor: accentWash },
                                isChosen && { borderColor: accentText },
                            ]}
                        >
                            <View
                                style={[
                                    styles.swatch,
                                    { backgroundColor: accent },
                                ]}
                            >
                                {isChosen && (
                                    <Icon name="checkmark" tone="onAccent" />
                                )}
                            </View>
                            <Text
                                centered
                                style={{ color: accentText }}
                                variant="small"
                            >
                                {t(`chats.theme.names.${preset}`)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            {mayChooseAccent ? (
                <CustomAccent
                    current={chosen ? "" : (chat.theme ?? "")}
                    onChoose={choose}
                />
            ) : (
                <SettingsRow
                    help={t("premium.needed")}
                    icon="diamond-outline"
                    label={t("premium.seePlans")}
                    onPress={() => {
                        onClose();
                        stack.navigate("Premium");
                    }}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    preset: {
        alignItems: "center",
        borderColor: palette.hairline,
        borderWidth: 1,
        flexBasis: "30%",
        flexGrow: 1,
        gap: space.sm,
        paddingVertical: space.md,
    },
    presets: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    sample: {
        alignSelf: "center",
        borderColor: palette.outline,
        borderRadius: radius.round,
        borderWidth: 1,
        height: 24,
        marginRight: space.md,
        width: 24,
    },
    swatch: {
        alignItems: "center",
        borderRadius: radius.round,
        height: 36,
        justifyContent: "center",
        width: 36,
    },
});
