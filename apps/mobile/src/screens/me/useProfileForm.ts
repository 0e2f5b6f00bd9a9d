import { displayNameSchema, handleSchema } from "@ems/client";
import { z } from "zod";

import type { PickedAvatar } from "../../platform/pick-avatar";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import { useLanguage } from "../../i18n";
import { type SchemaForm, useSchemaForm } from "../../lib/useSchemaForm";

const schema = z.object({
    /** Left out to keep the picture, and null to remove it. */
    avatar: z.custom<null | PickedAvatar>().optional(),
    displayName: displayNameSchema,
    handle: handleSchema,
});

export type ProfileForm = SchemaForm<
    z.input<typeof schema>,
    z.output<typeof schema>
>;

export function useProfileForm(onSaved?: () => void): ProfileForm {
    const { profile } = useMessenger();
    const account = useOwnAccount();
    const locale = useLanguage();
    const form: ProfileForm = useSchemaForm({
        defaultValues: {
            displayName: account.displayName ?? "",
            handle: account.handle ?? "",
        },
        errorFields: { handle_taken: "handle" },
        async onSubmit({ avatar, ...names }) {
            const avatarId =
                avatar && (await profile.uploadAvatar(avatar.bytes));
            await profile.change({
                ...names,
                locale,
                ...(avatarId !== undefined && { avatarId }),
            });
            form.reset(names);
            onSaved?.();
        },
        schema,
    });
    return form;
}
