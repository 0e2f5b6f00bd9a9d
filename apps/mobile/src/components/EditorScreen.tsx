import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { useNavigation } from "@react-navigation/native";

import { useT } from "../i18n";
import { useAction } from "../lib/useAction";
import { useDiscardGuard } from "../lib/useDiscardGuard";
import { useExitAfterSave } from "../lib/useExitAfterSave";
import { type SchemaForm, useSchemaForm } from "../lib/useSchemaForm";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { useConfirm } from "./overlays/context";
import { Screen } from "./Screen";

interface Props<Input extends FieldValues, Output> {
    banner?: ReactNode;
    children: (form: SchemaForm<Input, Output>) => ReactNode;
    form: Parameters<typeof useSchemaForm<Input, Output>>[0];
    /** Given for something that exists. `body` says what would be lost. */
    removal?:
        | false
        | undefined
        | { body: string; run: () => Promise<unknown>; title: string };
    title: string;
}

/** A form for one thing, which goes back once that is saved or deleted. */
export function EditorScreen<Input extends FieldValues, Output>({
    banner,
    children,
    form: options,
    removal,
    title,
}: Props<Input, Output>): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const navigation = useNavigation();
    const { exit, isSaved } = useExitAfterSave();
    const leave = () => {
        exit(() => {
            navigation.goBack();
        });
    };
    const form = useSchemaForm({
        ...options,
        onSubmit: (values) => options.onSubmit(values).then(leave),
    });
    useDiscardGuard(form.formState.isDirty && !isSaved);
    const remove = useAction(async () => {
        if (!removal) return;
        const { body, run, title: question } = removal;
        if (
            await confirm({
                action: t("common.delete"),
                body,
                danger: true,
                title: question,
            })
        )
            await run().then(leave);
    });

    return (
        <Screen
            actions={
                removal && (
                    <IconButton
                        icon="trash-outline"
                        label={t("common.delete")}
                        onPress={remove.run}
                    />
                )
            }
            banner={banner}
            footer={
                <Button
                    busy={form.pending}
                    label={t("common.save")}
                    onPress={form.submit}
                />
            }
            title={title}
        >
            {children(form)}
        </Screen>
    );
}
