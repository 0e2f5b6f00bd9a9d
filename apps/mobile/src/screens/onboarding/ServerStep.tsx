import type { ReactElement } from "react";

import { serverAddressSchema } from "@ems/client";
import { z } from "zod";

import { useClient } from "../../app/hooks";
import { Button, Field } from "../../components";
import { useT } from "../../i18n";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { Step } from "./Step";

const schema = z.object({ address: serverAddressSchema });

interface Props {
    onBack: () => void;
    onChosen: () => void;
}

export function ServerStep({ onBack, onChosen }: Props): ReactElement {
    const t = useT();
    const { server, signIn } = useClient();
    const form = useSchemaForm({
        defaultValues: { address: server.getState().serverUrl },
        async onSubmit({ address }) {
            await signIn.chooseServer(address);
            await signIn.methods().then(onChosen, () => {
                form.setError("address", { message: "server_silent" });
            });
        },
        schema,
    });

    return (
        <Step
            body={t("onboarding.server.body")}
            footer={
                <Button
                    busy={form.pending}
                    label={t("common.continue")}
                    onPress={form.submit}
                />
            }
            icon="server-outline"
            onBack={onBack}
            title={t("onboarding.server.title")}
        >
            <Field
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                inputMode="url"
                label={t("onboarding.server.label")}
                name="address"
                onSubmitEditing={form.submit}
                placeholder="chat.example.com"
            />
        </Step>
    );
}
