import type { ReactElement } from "react";

import { z } from "zod";

import { useMessenger } from "../../app/hooks";
import { Button, Field } from "../../components";
import { useT } from "../../i18n";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { Step } from "./Step";

const schema = z.object({
    code: z.string().max(1000, "recovery_code_mistyped"),
});

export function RecoveryStep({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const { account } = useMessenger();
    const form = useSchemaForm({
        defaultValues: { code: "" },
        errorFields: {
            recovery_code_mistyped: "code",
            recovery_code_wrong: "code",
        },
        onSubmit: ({ code }) => account.restoreWithRecoveryCode(code),
        schema,
    });

    return (
        <Step
            body={t("onboarding.recovery.body")}
            footer={
                <Button
                    busy={form.pending}
                    label={t("common.continue")}
                    onPress={form.submit}
                />
            }
            icon="key-outline"
            onBack={onBack}
            title={t("onboarding.recovery.title")}
        >
            <Field
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                control={form.control}
                label={t("me.recovery.title")}
                mono
                multiline
                name="code"
                spellCheck={false}
            />
        </Step>
    );
}
