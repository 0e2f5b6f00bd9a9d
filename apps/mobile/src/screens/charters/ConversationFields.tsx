import type { ReactElement } from "react";

import { useController, useWatch } from "react-hook-form";

import type { Charter } from "./useCharter";
import type { ConversationForm } from "./useConversationForm";

import { useAvatarUrl, useMessenger } from "../../app/hooks";
import {
    AvatarPicker,
    Field,
    Icon,
    Section,
    Segmented,
} from "../../components";
import { useT } from "../../i18n";
import { useHandleCheck } from "../me/useHandleCheck";

const VISIBILITIES = ["private", "public"] as const;

interface Props {
    /** Left out for one that is still being made. */
    charter?: Charter;
    form: ConversationForm;
    kind: Charter["kind"];
}

export function ConversationFields({
    charter,
    form: { control },
    kind,
}: Props): ReactElement {
    const t = useT();
    const savedAvatar = useAvatarUrl(charter?.profile.avatarId);
    const { field: avatar } = useController({ control, name: "avatar" });
    const name = useWatch({ control, name: "name" });
    return (
        <>
            <AvatarPicker
                id={charter?.id ?? kind}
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
    charter,
    form: { control },
    kind,
}: Props): ReactElement {
    const t = useT();
    const { channels } = useMessenger();
    const typed = useWatch({ control, name: "handle" });
    const { error, free } = useHandleCheck(typed, {
        current: charter?.profile.handle,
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
                    : t(`${kind}s.form.handleHelp`)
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

export function VisibilityFields({ form, kind }: Props): ReactElement {
    const t = useT();
    const { field: visibility } = useController({
        control: form.control,
        name: "visibility",
    });
    return (
        <>
            {" "}
            <Section
                label={t("channels.form.visibility")}
                note={t(`${kind}s.form.${visibility.value}`)}
            >
                <Segmented
                    label={t("channels.form.visibility")}
                    onChange={visibility.onChange}
                    options={VISIBILITIES.map((value) => ({
                        label: t(`channels.visibility.${value}`),
                        value,
                    }))}
                    value={visibility.value}
                />
            </Section>
            {visibility.value === "public" && (
                <HandleField form={form} kind={kind} />
            )}
        </>
    );
}
