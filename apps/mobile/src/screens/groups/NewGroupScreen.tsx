import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { Button, OfflineBanner, Screen } from "../../components";
import { useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useStack } from "../../navigation/useStack";
import {
    ConversationFields,
    VisibilityFields,
} from "../charters/ConversationFields";
import { useConversationForm } from "../charters/useConversationForm";

const BLANK = {
    avatarId: null,
    description: "",
    handle: null,
    history: "new-posts",
    name: "",
    visibility: "private",
} as const;

export function NewGroupScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const { groups } = useMessenger();
    const form = useConversationForm(async (group) => {
        const chatId = await groups.create(group);
        exit(() => {
            stack.replace("Conversation", { chatId });
        });
    }, BLANK);
    useDiscardGuard(form.formState.isDirty && !isSaved);

    return (
        <Screen
            banner={<OfflineBanner text={t("charters.offline")} />}
            footer={
                <Button
                    busy={form.pending}
                    label={t("groups.form.create")}
                    onPress={form.submit}
                />
            }
            title={t("groups.new")}
        >
            <ConversationFields form={form} kind="group" />
            <VisibilityFields form={form} kind="group" />
        </Screen>
    );
}
