import type { ReactElement } from "react";

import {
    type CodeDelivery,
    type SignInAddress,
    signInCodeSchema,
} from "@ems/client";
import { z } from "zod";

import { useClient } from "../../app/hooks";
import { Banner, Button, Field, useToast } from "../../components";
import { useLanguage, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { Step } from "./Step";

export interface SentCode {
    address: SignInAddress;
    delivery: CodeDelivery["delivery"];
}

interface Props {
    onBack: () => void;
    sent: SentCode;
}

const schema = z.object({ code: signInCodeSchema });

export function CodeStep({
    onBack,
    sent: { address, delivery },
}: Props): ReactElement {
    const t = useT();
    const toast = useToast();
    const language = useLanguage();
    const { signIn } = useClient();
    const form = useSchemaForm({
        defaultValues: { code: "" },
        errorFields: {
            code_expired: "code",
            code_wrong: "code",
            too_many_attempts: "code",
        },
        onSubmit: ({ code }) => signIn.verifyCode(address, code),
        schema,
    });
    const resend = useAction(async () => {
        await signIn.requestCode(address, language);
        form.reset();
        toast(t("onboarding.code.resent"));
    });

    return (
        <Step
            body={t(
                delivery === "sent"
                    ? "onboarding.code.body"
                    : "onboarding.code.demoBody",
                { address: address.email ?? address.phone ?? "" },
            )}
            footer={
                <>
                    <Button
                        busy={form.pending}
                        label={t("common.continue")}
                        onPress={form.submit}
                    />
                    <Button
                        busy={resend.pending}
                        label={t("onboarding.code.resend")}
                        onPress={resend.run}
                        variant="quiet"
                    />
                </>
            }
            icon="keypad-outline"
            onBack={onBack}
            title={t("onboarding.code.title")}
        >
            {delivery !== "sent" && (
                <Banner
                    boxed
                    icon="flask-outline"
                    text={t(`onboarding.code.${delivery}`)}
                />
            )}
            <Field
                autoComplete="one-time-code"
                autoFocus
                control={form.control}
                inputMode="numeric"
                label={t("onboarding.code.label")}
                mono
                name="code"
                onChangeText={(typed) => {
                    if (signInCodeSchema.safeParse(typed).success)
                        form.submit();
                }}
                onSubmitEditing={form.submit}
            />
        </Step>
    );
}
