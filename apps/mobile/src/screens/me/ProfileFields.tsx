import type { ReactElement } from "react";

import { useController, useWatch } from "react-hook-form";

import type { ProfileForm } from "./useProfileForm";

import { useAvatarUrl, useMessenger, useOwnAccount } from "../../app/hooks";
import { AvatarPicker, Field, Icon } from "../../components";
import { useT } from "../../i18n";
import { useHandleCheck } from "./useHandleCheck";

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
    const t = useT();
    const { control } = form;
    const { profile } = useMessenger();
    const account = useOwnAccount();
    const savedAvatar = useAvatarUrl(account.avatarId);
    const { field: avatar } = useController({ control, name: "avatar" });
    const [displayName, handle] = useWatch({
        control,
        name: ["displayName", "handle"],
    });
    const check = useHandleCheck(handle, {
        current: account.handle,
        isFree: (wanted) => profile.isHandleFree(wanted),
    });

    return (
        <>
            <AvatarPicker
                id={account.id}
                name={displayName}
                onChange={avatar.onChange}
                uri={
                    avatar.value === "unchanged"
                        ? savedAvatar
                        : avatar.value?.uri
                }
            />
            <Field
                autoComplete="name"
                control={control}
                enterKeyHint="next"
                label={t("me.profile.name")}
                name="displayName"
                onSubmitEditing={() => {
                    form.setFocus("handle");
                }}
            />
            <Field
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                control={control}
                error={check.error}
                help={
                    check.free
                        ? t("me.profile.handleFree", { handle: check.free })
                        : t("me.profile.handleHelp")
                }
                label={t("me.profile.handle")}
                leading={
                    <Icon
                        name="at"
                        size={16}
                        tone={check.free ? "success" : "secondary"}
                    />
                }
                name="handle"
                onSubmitEditing={form.submit}
            />
        </>
    );
}
