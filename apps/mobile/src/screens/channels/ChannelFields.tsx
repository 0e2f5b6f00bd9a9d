import type { Channel } from "@ems/client";
import type { ReactElement } from "react";

import { useController, useWatch } from "react-hook-form";

import type { ChannelForm } from "./useChannelForm";

import { useAvatarUrl, useMessenger } from "../../app/hooks";
import { AvatarPicker, Field, Icon } from "../../components";
import { useT } from "../../i18n";
import { useHandleCheck } from "../me/useHandleCheck";

interface Props {
    /** Left out for a channel that is still being made. */
    channel?: Channel;
    form: ChannelForm;
}

export function ChannelFields({
    channel,
    form: { control },
}: Props): ReactElement {
    const t = useT();
    const savedAvatar = useAvatarUrl(channel?.profile.avatarId);
    const { field: avatar } = useController({ control, name: "avatar" });
    const name = useWatch({ control, name: "name" });
    return (
        <>
            <AvatarPicker
                id={channel?.id ?? "channel"}
                name={name}
                onChange={avatar.onChange}
                uri={
                    avatar.value === undefined ? savedAvatar : avatar.value?.uri
                }
            />
            <Field
                control={control}
                label={t("channels.form.name")}
                name="name"
            />
            <Field
                control={control}
                help={t("channels.form.seenByServer")}
                label={t("channels.form.description")}
                multiline
                name="description"
                placeholder={t("channels.form.optional")}
            />
        </>
    );
}

export function HandleField({
    channel,
    form: { control },
}: Props): ReactElement {
    const t = useT();
    const { channels } = useMessenger();
    const typed = useWatch({ control, name: "handle" });
    const { error, free } = useHandleCheck(typed, {
        current: channel?.profile.handle,
        isFree: (handle) => channels.isHandleFree(handle),
    });
    return (
        <Field
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            control={control}
            error={error}
            help={
                free
                    ? t("me.profile.handleFree", { handle: free })
                    : t("channels.form.handleHelp")
            }
            label={t("charters.handle")}
            leading={
                <Icon
                    name="at"
                    size={16}
                    tone={free ? "success" : "secondary"}
                />
            }
            name="handle"
        />
    );
}
