import type { DefaultValues } from "react-hook-form";

import {
    conversationProfileSchema,
    handleSchema,
    type NewChannel,
} from "@ems/client";
import { z } from "zod";

import type { PickedAvatar } from "../../platform/pick-avatar";

import { useMessenger } from "../../app/hooks";
import { type SchemaForm, useSchemaForm } from "../../lib/useSchemaForm";

const common = conversationProfileSchema
    .pick({ description: true, name: true })
    .extend({
        /** Left out to keep the picture, and null to remove it. */
        avatar: z.custom<null | PickedAvatar>().optional(),
        history: z.enum(["new-posts", "last-30-days"], "history_required"),
    });

const schema = z.discriminatedUnion("visibility", [
    common.extend({ handle: handleSchema, visibility: z.literal("public") }),
    common.extend({
        handle: z.string().transform(() => null),
        visibility: z.literal("private"),
    }),
]);

export type ConversationForm = SchemaForm<
    z.input<typeof schema>,
    z.output<typeof schema>
>;

/** The form for a new conversation or, given one, for its details. A new picture is uploaded before `save`. */
export function useConversationForm(
    save: (channel: NewChannel) => Promise<void>,
    existing?: NewChannel,
): ConversationForm {
    const { profile } = useMessenger();
    const {
        avatarId = null,
        handle,
        ...others
    } = existing ?? { description: "", name: "", visibility: "private" };
    const defaultValues: DefaultValues<z.input<typeof schema>> = {
        ...others,
        handle: handle ?? "",
    };
    return useSchemaForm({
        defaultValues,
        errorFields: { handle_taken: "handle" },
        async onSubmit({ avatar, ...values }) {
            const uploadedId =
                avatar && (await profile.uploadAvatar(avatar.bytes));
            await save({
                ...values,
                avatarId: uploadedId === undefined ? avatarId : uploadedId,
            });
        },
        schema,
    });
}
