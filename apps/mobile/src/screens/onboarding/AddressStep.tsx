import { emailSchema, phoneSchema, type SignInAddress } from "@ems/client";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import type { SentCode } from "./CodeStep";

import { useClient } from "../../app/hooks";
import { Banner, Button, Field, Segmented } from "../../components";
import { useLanguage, useT } from "../../i18n";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { HoldNotice } from "../holds/HoldNotice";
import { Step } from "./Step";

const METHODS = ["email", "phone"] as const;

type Method = (typeof METHODS)[number];

const SCHEMAS = {
    email: z.object({ email: emailSchema, phone: z.string() }),
    phone: z.object({ email: z.string(), phone: phoneSchema }),
};

const INPUTS = {
    email: {
        autoComplete: "email",
        inputMode: "email",
        placeholder: "ann@example.com",
    },
    phone: {
        autoComplete: "tel",
        inputMode: "tel",
        placeholder: "+855 12 345 678",
    },
} as const;

interface Props {
    holdsChats: boolean;
    onBack: () => void;
    onSent: (sent: SentCode) => void;
    /** Filled in again when the user comes back to correct it. */
    previous: SignInAddress | undefined;
}

export function AddressStep({
    holdsChats,
    onBack,
    onSent,
    previous,
}: Props): ReactElement {
    const t = useT();
    const language = useLanguage();
    const { signIn } = useClient();
    const offered = useOfferedMethods();
    const [preferred, setPreferred] = useState<Method>(
        previous?.phone ? "phone" : "email",
    );
    const method = offered.includes(preferred)
        ? preferred
        : (offered[0] ?? preferred);
    const form = useSchemaForm({
        defaultValues: {
            email: previous?.email ?? "",
            phone: previous?.phone ?? "",
        },
        errorFields: {
            code_not_sent: method,
            rate_limited: method,
            sign_in_method_off: method,
        },
        async onSubmit(values) {
            const address = { [method]: values[method] };
            const { delivery } = await signIn.requestCode(address, language);
            onSent({ address, delivery });
        },
        schema: SCHEMAS[method],
    });

    return (
        <Step
            body={t(
                holdsChats
                    ? "onboarding.address.signedOut"
                    : "onboarding.address.body",
            )}
            footer={
                <Button
                    busy={form.pending}
                    disabled={offered.length === 0}
                    label={t("onboarding.address.send")}
                    onPress={form.submit}
                />
            }
            icon="log-in-outline"
            onBack={onBack}
            title={t(
                holdsChats
                    ? "onboarding.address.again"
                    : "onboarding.address.title",
            )}
        >
            {holdsChats && <HoldNotice />}
            {offered.length === 0 && (
                <Banner
                    boxed
                    danger
                    icon="warning-outline"
                    text={t("onboarding.address.noMethod")}
                />
            )}
            {offered.length > 1 && (
                <Segmented
                    label={t("onboarding.address.method")}
                    onChange={setPreferred}
                    options={offered.map((value) => ({
                        label: t(`onboarding.address.${value}.method`),
                        value,
                    }))}
                    value={method}
                />
            )}
            <Field
                {...INPUTS[method]}
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                key={method}
                label={t(`onboarding.address.${method}.label`)}
                name={method}
                onSubmitEditing={form.submit}
            />
        </Step>
    );
}

/** All of them until the server has answered, since it refuses what it cannot do anyway. */
function useOfferedMethods(): Method[] {
    const { server, signIn } = useClient();
    const { serverUrl } = useStore(server);
    const { data } = useQuery({
        queryFn: () => signIn.methods(),
        queryKey: ["sign-in-methods", serverUrl],
    });
    return METHODS.filter((method) => data?.[method] ?? true);
}
