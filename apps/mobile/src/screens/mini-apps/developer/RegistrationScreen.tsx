import type { StaticScreenProps } from "@react-navigation/native";

import {
    MINI_APP_CATEGORIES,
    MINI_APP_PERMISSIONS,
    type MiniAppForm,
    miniAppFormSchema,
    type Registration,
} from "@ems/client";
import { xor } from "es-toolkit";
import { type ReactElement } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";

import { useMessenger } from "../../../app/hooks";
import {
    Banner,
    Button,
    CodeBlock,
    Field,
    Loaded,
    OfflineBanner,
    OptionRow,
    Screen,
    Section,
    SettingsRow,
    SwitchRow,
    useConfirm,
} from "../../../components";
import { useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { useDiscardGuard } from "../../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../../lib/useExitAfterSave";
import { useSchemaForm } from "../../../lib/useSchemaForm";
import { useStack } from "../../../navigation/useStack";
import { Offers } from "./Offers";
import { useRegistrations } from "./queries";

const BLANK: MiniAppForm = {
    category: "other",
    name: "",
    permissions: [],
    url: "",
};

const ICONS = {
    close: "close-circle-outline",
    pay: "wallet-outline",
    profile: "person-outline",
    storage: "save-outline",
} as const;

const schema = miniAppFormSchema.extend({ submit: z.boolean() });

export function RegistrationScreen({
    route,
}: StaticScreenProps<{ miniAppId?: string }>): ReactElement {
    const t = useT();
    const query = useRegistrations();
    if (!query.data)
        return (
            <Screen title={t("miniApps.developer.title")}>
                <Loaded query={query}>{() => null}</Loaded>
            </Screen>
        );
    return (
        <Form
            onOffersChanged={query.refetch}
            saved={query.data.find(({ id }) => id === route.params.miniAppId)}
        />
    );
}

function Form({
    onOffersChanged,
    saved,
}: {
    onOffersChanged: () => Promise<unknown>;
    saved: Registration | undefined;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const { developer } = useMessenger();
    const { exit, isSaved } = useExitAfterSave();
    const leave = (): void => {
        exit(() => {
            stack.goBack();
        });
    };
    const form = useSchemaForm({
        defaultValues: { ...(saved ?? BLANK), submit: true },
        async onSubmit({ submit, ...values }) {
            await developer.save(values, { miniAppId: saved?.id, submit });
            leave();
        },
        schema,
    });
    const { control } = form;
    const category = useController({ control, name: "category" }).field;
    const permissions = useController({ control, name: "permissions" }).field;
    const status = saved?.status ?? "draft";
    const isSubmitted = status === "in_review" || status === "live";
    useDiscardGuard(form.formState.isDirty && !isSaved);

    const save = (submit: boolean) => (): void => {
        form.setValue("submit", submit);
        form.submit();
    };
    const remove = useAction(async ({ id, name }: Registration) => {
        const sure = await confirm({
            action: t("common.delete"),
            body: t("miniApps.developer.delete.body"),
            danger: true,
            title: t("miniApps.developer.delete.title", { name }),
        });
        if (!sure) return;
        await developer.unregister(id);
        leave();
    });

    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            footer={
                <>
                    <Button
                        busy={form.pending}
                        label={t(
                            isSubmitted
                                ? "common.save"
                                : "miniApps.developer.submit",
                        )}
                        onPress={save(true)}
                    />
                    {status === "draft" && (
                        <Button
                            label={t("miniApps.developer.saveDraft")}
                            onPress={save(false)}
                            variant="quiet"
                        />
                    )}
                </>
            }
            title={saved?.name ?? t("miniApps.developer.register")}
        >
            {saved && (
                <Banner
                    boxed
                    danger={status === "rejected"}
                    icon="shield-checkmark-outline"
                    text={t(`miniApps.status.${status}.help`, {
                        reason: saved.reason ?? "",
                    })}
                />
            )}
            <Field
                control={control}
                label={t("miniApps.developer.name")}
                name="name"
            />
            <Field
                autoCapitalize="none"
                autoCorrect={false}
                control={control}
                help={t("miniApps.developer.url.help")}
                inputMode="url"
                label={t("miniApps.developer.url.label")}
                name="url"
            />
            <OptionRow
                icon="grid-outline"
                label={t("miniApps.developer.category")}
                onChange={category.onChange}
                options={MINI_APP_CATEGORIES.map((value) => ({
                    label: t(`miniApps.categories.${value}`),
                    value,
                }))}
                value={category.value}
            />
            <Section label={t("miniApps.developer.permissions")}>
                {MINI_APP_PERMISSIONS.map((name) => (
                    <SwitchRow
                        help={t(`miniApps.permissions.${name}.help`)}
                        icon={ICONS[name]}
                        key={name}
                        label={t(`miniApps.permissions.${name}.label`)}
                        onChange={() => {
                            permissions.onChange(
                                xor(permissions.value, [name]),
                            );
                        }}
                        value={permissions.value.includes(name)}
                    />
                ))}
            </Section>
            {saved && (
                <>
                    <Offers app={saved} onChanged={onOffersChanged} />
                    <Section label={t("miniApps.developer.id")}>
                        <CodeBlock text={saved.id} />
                    </Section>
                    <SettingsRow
                        danger
                        icon="trash-outline"
                        label={t("miniApps.developer.delete.action")}
                        onPress={() => {
                            remove.run(saved);
                        }}
                    />
                </>
            )}
        </Screen>
    );
}
