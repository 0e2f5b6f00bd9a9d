import type { StaticScreenProps } from "@react-navigation/native";

import { ASSISTANT_LIMITS, noteTextSchema } from "@ems/client";
import { type ReactElement, useState } from "react";
import { z } from "zod";

import { useMessenger } from "../../app/hooks";
import { EditorScreen, Field } from "../../components";
import { useT } from "../../i18n";

const schema = z.object({ text: noteTextSchema });

export function NoteScreen({
    route,
}: StaticScreenProps<{ id?: string }>): ReactElement {
    const t = useT();
    const { notes } = useMessenger().assistant;
    const [note] = useState(() =>
        notes.state.getState().items.find(({ id }) => id === route.params.id),
    );
    return (
        <EditorScreen
            form={{
                defaultValues: { text: note?.text ?? "" },
                onSubmit: ({ text }) =>
                    notes.save({ id: note?.id, text, updatedAt: Date.now() }),
                schema,
            }}
            removal={
                note && {
                    body: t("assistant.training.delete.body"),
                    run: () => notes.remove(note.id),
                    title: t("assistant.training.delete.title"),
                }
            }
            title={t(
                note ? "assistant.training.edit" : "assistant.training.add",
            )}
        >
            {({ control }) => (
                <Field
                    control={control}
                    help={t("assistant.training.noteHelp", {
                        most: ASSISTANT_LIMITS.noteLength,
                    })}
                    label={t("assistant.training.note")}
                    multiline
                    name="text"
                    numberOfLines={10}
                />
            )}
        </EditorScreen>
    );
}
