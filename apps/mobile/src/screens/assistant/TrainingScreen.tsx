import type { ReactElement } from "react";

import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    EmptyState,
    ListRow,
    Screen,
    Section,
    SettingsRow,
    useConfirm,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { oneLine } from "../chats/preview";

export function TrainingScreen(): ReactElement {
    const t = useT();
    const format = useFormat();
    const stack = useStack();
    const confirm = useConfirm();
    const { assistant } = useMessenger();
    const { items } = useStore(assistant.notes.state);
    const deleteChat = useAction(async () => {
        const sure = await confirm({
            action: t("common.delete"),
            body: t("assistant.deleteChat.body"),
            danger: true,
            title: t("assistant.deleteChat.title"),
        });
        if (!sure) return;
        stack.popToTop();
        await assistant.deleteChat();
    });
    return (
        <Screen
            footer={
                <Button
                    label={t("assistant.training.add")}
                    onPress={() => {
                        stack.navigate("AssistantNote", {});
                    }}
                />
            }
            title={t("assistant.training.title")}
        >
            {items.length === 0 ? (
                <EmptyState
                    body={t("assistant.training.empty.body")}
                    icon="school-outline"
                    title={t("assistant.training.empty.title")}
                />
            ) : (
                <Section
                    label={t("assistant.training.notes")}
                    note={t("assistant.training.kept")}
                >
                    {items.map(({ id, text, updatedAt }) => (
                        <ListRow
                            key={id}
                            onPress={() => {
                                stack.navigate("AssistantNote", { id });
                            }}
                            subtitle={format.date(updatedAt)}
                            title={oneLine(text)}
                        />
                    ))}
                </Section>
            )}
            <SettingsRow
                danger
                icon="trash-outline"
                label={t("assistant.deleteChat.label")}
                onPress={deleteChat.run}
            />
        </Screen>
    );
}
