import type { ReactElement } from "react";

import type { ChannelScreenProps } from "./useChannel";

import { useMessenger } from "../../app/hooks";
import { Button, Screen, useToast } from "../../components";
import { useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useStack } from "../../navigation/useStack";
import { Status } from "../charters/Status";
import { ChannelFields, HandleField } from "./ChannelFields";
import { useChannelForm } from "./useChannelForm";
import { type OpenChannel, WithChannelSettings } from "./WithChannel";

export function EditChannelScreen({ route }: ChannelScreenProps): ReactElement {
    return (
        <WithChannelSettings {...route.params}>
            {(open) => <EditChannel {...open} />}
        </WithChannelSettings>
    );
}

function EditChannel({ channel, charter }: OpenChannel): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const toast = useToast();
    const { channels } = useMessenger();
    const { history, id, profile, visibility } = channel;
    const form = useChannelForm(
        async ({ avatarId, description, handle, name }) => {
            await channels.setProfile(id, {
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
            title={t("channels.edit")}
        >
            <ChannelFields channel={channel} form={form} />
            {visibility === "public" && (
                <HandleField channel={channel} form={form} />
            )}
        </Screen>
    );
}
