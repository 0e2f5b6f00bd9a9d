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

interface PromptProps {
    body: string;
    onBack: () => void;
    onCode: (code: string) => Promise<void>;
    title: string;
}

/** A page that asks for a recovery code. */
export function RecoveryPrompt({ onCode, ...page }: PromptProps): ReactElement {
    const t = useT();
    const form = useSchemaForm({
        defaultValues: { code: "" },
        errorFields: {
            recovery_code_mistyped: "code",
            recovery_code_not_former: "code",
            recovery_code_wrong: "code",
        },
        onSubmit: ({ code }) => onCode(code),
        schema,
    });

    return (
        <Step
            {...page}
            footer={
                <Button
                    busy={form.pending}
                    label={t("common.continue")}
                    onPress={form.submit}
                />
            }
            icon="key-outline"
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

export function RecoveryStep({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const { account } = useMessenger();
    return (
        <RecoveryPrompt
            body={t("onboarding.recovery.body")}
            onBack={onBack}
            onCode={(code) => account.restoreWithRecoveryCode(code)}
            title={t("onboarding.recovery.title")}
        />
    );
}
