import { displayNameSchema, handleSchema } from "@ems/client";
import { z } from "zod";

import type { PickedAvatar } from "../../platform/pick-avatar";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import { useLanguage } from "../../i18n";
import { type SchemaForm, useSchemaForm } from "../../lib/useSchemaForm";

const schema = z.object({
    /** Null removes the picture. */
    avatar: z.custom<"unchanged" | null | PickedAvatar>(),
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
            avatar: "unchanged",
            displayName: account.displayName ?? "",
            handle: account.handle ?? "",
        },
        errorFields: { handle_taken: "handle" },
        async onSubmit({ avatar, ...names }) {
            const picture = avatar !== "unchanged" && {
                avatarId: avatar && (await profile.uploadAvatar(avatar.bytes)),
            };
            await profile.change({ ...names, ...picture, locale });
            form.reset({ ...names, avatar: "unchanged" });
            onSaved?.();
        },
        schema,
    });
    return form;
}
