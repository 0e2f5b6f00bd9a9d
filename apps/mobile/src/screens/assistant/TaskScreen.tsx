import type { StaticScreenProps } from "@react-navigation/native";

import { ASSISTANT_LIMITS, dueSchema, taskTitleSchema } from "@ems/client";
import { type ReactElement, useState } from "react";
import { Controller } from "react-hook-form";
import { z } from "zod";

import { useMessenger } from "../../app/hooks";
import { EditorScreen, Field, Segmented } from "../../components";
import { useT } from "../../i18n";
import { dayFromNow } from "./due";

const schema = z.object({ due: dueSchema, title: taskTitleSchema });

export function TaskScreen({
    route,
}: StaticScreenProps<{ id?: string }>): ReactElement {
    const t = useT();
    const { tasks } = useMessenger().assistant;
    const [task] = useState(() =>
        tasks.state.getState().items.find(({ id }) => id === route.params.id),
    );
    const [soon] = useState(() => [
        { label: t("assistant.tasks.noDate"), value: "" },
        { label: t("common.today"), value: dayFromNow(0) },
        { label: t("assistant.tasks.tomorrow"), value: dayFromNow(1) },
    ]);
    return (
        <EditorScreen
            form={{
                defaultValues: {
                    due: task?.due ?? "",
                    title: task?.title ?? "",
                },
                onSubmit: (values) =>
                    tasks.save({ done: false, ...task, ...values }),
                schema,
            }}
            removal={
                task && {
                    body: task.title,
                    run: () => tasks.remove(task.id),
                    title: t("assistant.tasks.delete"),
                }
            }
            title={t(task ? "assistant.tasks.edit" : "assistant.tasks.add")}
        >
            {({ control, submit }) => (
                <>
                    <Field
                        control={control}
                        label={t("assistant.tasks.what")}
                        maxLength={ASSISTANT_LIMITS.titleLength}
                        name="title"
                        onSubmitEditing={submit}
                    />
                    <Field
                        autoCorrect={false}
                        control={control}
                        help={t("assistant.tasks.dueHelp", {
                            day: dayFromNow(7),
                        })}
                        keyboardType="numbers-and-punctuation"
                        label={t("assistant.tasks.due")}
                        name="due"
                        onSubmitEditing={submit}
                    />
                    <Controller
                        control={control}
                        name="due"
                        render={({ field: { onChange, value } }) => (
                            <Segmented
                                label={t("assistant.tasks.due")}
                                onChange={onChange}
                                options={soon}
                                value={value}
                            />
                        )}
                    />
                </>
            )}
        </EditorScreen>
    );
}
