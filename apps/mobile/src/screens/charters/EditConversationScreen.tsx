import type { ReactElement } from "react";

import type { Charter, CharterScreenProps } from "./useCharter";

import { Button, Screen, useToast } from "../../components";
import { useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useStack } from "../../navigation/useStack";
import { ConversationFields, HandleField } from "./ConversationFields";
import { Status } from "./Status";
import { useConversationForm } from "./useConversationForm";
import { WithCharter } from "./WithCharter";

export function EditConversationScreen({
    route,
}: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "changeSettings" }}>
            {(charter) => <EditConversation charter={charter} />}
        </WithCharter>
    );
}

function EditConversation({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const toast = useToast();
    const { actions, history, id, kind, profile, visibility } = charter;
    const form = useConversationForm(
        async ({ avatarId, description, handle, name }) => {
            await actions.setProfile(id, {
                avatarId,
                description,
                handle,
                name,
            });
            toast(t("common.saved"));
            exit(() => {
                stack.goBack();
            });
        },
        { ...profile, history, visibility },
    );
    const { isDirty } = form.formState;
    useDiscardGuard(isDirty && !isSaved);

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                <Button
                    busy={form.pending}
                    disabled={!isDirty}
                    label={t("common.save")}
                    onPress={form.submit}
                />
            }
            title={t(`${kind}s.edit`)}
        >
            <ConversationFields charter={charter} form={form} kind={kind} />
            {visibility === "public" && (
                <HandleField charter={charter} form={form} kind={kind} />
            )}
        </Screen>
    );
}
