import type { StaticScreenProps } from "@react-navigation/native";
import type { z } from "zod";

import {
    BUSINESS_LIMITS,
    documentSchema,
    type KnowledgeDocument,
} from "@ems/client";
import { type ReactElement, useCallback, useState } from "react";

import type { SchemaForm } from "../../lib/useSchemaForm";

import { useMessenger } from "../../app/hooks";
import {
    Banner,
    Button,
    EditorScreen,
    Field,
    Loaded,
    OfflineBanner,
    Screen,
} from "../../components";
import { errorText, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useLoad } from "../../lib/useLoad";
import { readChosenFile } from "../../platform/pick-document";
import { useRefresh } from "./queries";

type Values = z.infer<typeof documentSchema>;

export function DocumentScreen({
    route,
}: StaticScreenProps<{ id?: string }>): ReactElement {
    const { id } = route.params;
    return id === undefined ? <Editor /> : <SavedDocument id={id} />;
}

function Editor({ document }: { document?: KnowledgeDocument }): ReactElement {
    const t = useT();
    const refresh = useRefresh();
    const { business } = useMessenger();
    return (
        <EditorScreen
            banner={<OfflineBanner text={t("business.offline")} />}
            form={{
                defaultValues: document ?? { text: "", title: "" },
                onSubmit: (values) =>
                    business
                        .saveDocument({ ...values, id: document?.id })
                        .then(refresh),
                schema: documentSchema,
            }}
            removal={
                document && {
                    body: t("business.knowledge.delete.body", {
                        title: document.title,
                    }),
                    run: () =>
                        business.deleteDocument(document.id).then(refresh),
                    title: t("business.knowledge.delete.title"),
                }
            }
            title={t(
                document ? "business.knowledge.edit" : "business.knowledge.add",
            )}
        >
            {(form) => (
                <>
                    <Upload form={form} />
                    <Field
                        control={form.control}
                        label={t("business.knowledge.name")}
                        name="title"
                    />
                    <Field
                        control={form.control}
                        help={t("business.knowledge.textHelp")}
                        label={t("business.knowledge.text")}
                        multiline
                        name="text"
                        numberOfLines={12}
                    />
                </>
            )}
        </EditorScreen>
    );
}

function SavedDocument({ id }: { id: string }): ReactElement {
    const t = useT();
    const { business } = useMessenger();
    const query = useLoad(
        useCallback(() => business.document(id), [business, id]),
    );
    if (query.data) return <Editor document={query.data} />;
    return (
        <Screen title={t("business.knowledge.edit")}>
            <Loaded query={query}>{() => null}</Loaded>
        </Screen>
    );
}

/** Adds a file's text under whatever has been typed. */
function Upload({ form }: { form: SchemaForm<Values, Values> }): ReactElement {
    const t = useT();
    const { business } = useMessenger();
    const [outcome, setOutcome] = useState<{ failed: boolean; text: string }>();
    const [isReading, setReading] = useState(false);
    const upload = useAction(() =>
        readChosenFile(async (file, name) => {
            setReading(true);
            try {
                const extracted = await business.extractText(file);
                const { text, title } = form.getValues();
                const options = { shouldDirty: true, shouldValidate: true };
                form.setValue(
                    "text",
                    `${text}\n\n${extracted}`.trim(),
                    options,
                );
                form.setValue(
                    "title",
                    title ||
                        name
                            .replace(/\.\w+$/, "")
                            .slice(0, BUSINESS_LIMITS.titleLength),
                    options,
                );
                setOutcome({
                    failed: false,
                    text: t("business.knowledge.check"),
                });
            } catch (error) {
                setOutcome({ failed: true, text: errorText(t, error) });
            }
            setReading(false);
        }),
    );
    return (
        <>
            <Button
                busy={isReading}
                icon="cloud-upload-outline"
                label={t("business.knowledge.upload")}
                onPress={upload.run}
                variant="outline"
            />
            <Banner
                boxed
                danger={outcome?.failed}
                icon={
                    outcome?.failed
                        ? "alert-circle-outline"
                        : "information-circle-outline"
                }
                text={outcome?.text ?? t("business.knowledge.formats")}
            />
        </>
    );
}
