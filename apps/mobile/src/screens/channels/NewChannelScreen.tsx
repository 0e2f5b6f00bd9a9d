import type { ReactElement } from "react";

import { useController } from "react-hook-form";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    OfflineBanner,
    OptionList,
    Screen,
    Section,
    Text,
} from "../../components";
import { invalidText, useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useStack } from "../../navigation/useStack";
import {
    ConversationFields,
    VisibilityFields,
} from "../charters/ConversationFields";
import { useConversationForm } from "../charters/useConversationForm";

const HISTORIES = ["last-30-days", "new-posts"] as const;

export function NewChannelScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const { channels } = useMessenger();
    const form = useConversationForm(async (channel) => {
        const channelId = await channels.create(channel);
        exit(() => {
            stack.replace("Channel", { channelId, isNew: true });
        });
    });
    useDiscardGuard(form.formState.isDirty && !isSaved);
    const { control } = form;

    const {
        field: history,
        fieldState: { error },
    } = useController({ control, name: "history" });

    return (
        <Screen
            banner={<OfflineBanner text={t("charters.offline")} />}
            footer={
                <>
                    {/* Here, because the choice itself may be scrolled out of sight. */}
                    {error && (
                        <Text
                            centered
                            role="alert"
                            tone="danger"
                            variant="preview"
                        >
                            {invalidText(t, error.message)}
                        </Text>
                    )}
                    <Button
                        busy={form.pending}
                        label={t("channels.form.create")}
                        onPress={form.submit}
                    />
                </>
            }
            title={t("channels.new")}
        >
            <ConversationFields form={form} kind="channel" />
            <VisibilityFields form={form} kind="channel" />
            <Section
                label={t("channels.form.history")}
                note={t("channels.form.fixed")}
            >
                <OptionList
                    label={t("channels.form.history")}
                    onChange={history.onChange}
                    options={HISTORIES.map((value) => ({
                        help: t(`channels.history.${value}.help`),
                        label: t(`channels.history.${value}.label`),
                        value,
                    }))}
                    value={history.value}
                />
            </Section>
        </Screen>
    );
}
