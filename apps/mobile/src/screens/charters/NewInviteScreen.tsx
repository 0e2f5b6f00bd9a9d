import type { ReactElement } from "react";

import {
    CHARTER_LIMITS,
    DAY_MS,
    HOUR_MS,
    linkNameSchema,
    normalizeTyped,
} from "@ems/client";
import { useQueryClient } from "@tanstack/react-query";
import { useController } from "react-hook-form";
import { z } from "zod";

import {
    Button,
    Field,
    OptionRow,
    Screen,
    Section,
    SwitchRow,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { useStack } from "../../navigation/useStack";
import { charterKey } from "./queries";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

const LIFETIMES = [HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS];

const schema = z.object({
    approval: z.boolean(),
    lifetime: z.number().nullable(),
    maxUses: z
        .string()
        .overwrite(normalizeTyped)
        .regex(/^(\d*|[1-9]\d{0,2}([\s,.']\d{3})+)$/, "use_limit_invalid")
        .transform((text) =>
            text === "" ? null : Number(text.replace(/\D/g, "")),
        )
        .refine(
            (uses) =>
                uses === null || (uses >= 1 && uses <= CHARTER_LIMITS.linkUses),
            "use_limit_invalid",
        ),
    name: linkNameSchema,
});

export function NewInviteScreen({ route }: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "manage" }}>
            {(charter) => <NewInvite charter={charter} />}
        </WithCharter>
    );
}

function expiryAfter(lifetime: null | number): null | number {
    return lifetime === null ? null : Date.now() + lifetime;
}

function NewInvite({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const format = useFormat();
    const queryClient = useQueryClient();
    const { id, invites } = charter;
    const form = useSchemaForm({
        defaultValues: {
            approval: false,
            lifetime: 7 * DAY_MS,
            maxUses: "",
            name: "",
        },
        async onSubmit({ lifetime, ...terms }) {
            const { key } = await invites.create(id, {
                ...terms,
                expiresAt: expiryAfter(lifetime),
            });
            void queryClient.invalidateQueries({ queryKey: charterKey(id) });
            exit(() => {
                stack.popTo("InviteLinks", {
                    conversationId: id,
                    linkKey: key,
                });
            });
        },
        schema,
    });
    useDiscardGuard(form.formState.isDirty && !isSaved);
    const { control } = form;
    const { field: approval } = useController({ control, name: "approval" });
    const { field: lifetime } = useController({ control, name: "lifetime" });

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                <Button
                    busy={form.pending}
                    label={t("charters.links.create")}
                    onPress={form.submit}
                />
            }
            title={t("charters.links.new")}
        >
            <Field
                autoFocus
                control={control}
                help={t("charters.links.nameHelp")}
                label={t("charters.links.name")}
                name="name"
                onSubmitEditing={form.submit}
            />
            <Field
                control={control}
                inputMode="numeric"
                label={t("charters.links.limit")}
                name="maxUses"
                onSubmitEditing={form.submit}
                placeholder={t("charters.links.noLimit")}
            />
            <Section
                note={t(
                    approval.value
                        ? "charters.links.approvalNote"
                        : "charters.links.openNote",
                )}
            >
                <OptionRow
                    icon="time-outline"
                    label={t("charters.links.lifetime")}
                    onChange={lifetime.onChange}
                    options={[
                        ...LIFETIMES.map((value) => ({
                            label: format.duration(value),
                            value,
                        })),
                        { label: t("charters.links.never"), value: null },
                    ]}
                    value={lifetime.value}
                />
                <SwitchRow
                    icon="person-add-outline"
                    label={t("charters.links.approval")}
                    onChange={approval.onChange}
                    value={approval.value}
                />
            </Section>
        </Screen>
    );
}
