import type { StaticScreenProps } from "@react-navigation/native";

import { approvalCodeSchema } from "@ems/client";
import { type ReactElement } from "react";
import { z } from "zod";

import {
    Banner,
    Button,
    Field,
    Hero,
    OfflineBanner,
    Screen,
    useToast,
} from "../../../components";
import { errorText, useT } from "../../../i18n";
import { useSchemaForm } from "../../../lib/useSchemaForm";
import { useStack } from "../../../navigation/useStack";
import { OwnerOnly } from "../../lock/owner";
import { useApproval } from "./useApproval";

type Props = StaticScreenProps<{ approvalId: string; deviceName: string }>;

const schema = z.object({ code: approvalCodeSchema });

export function ApproveDeviceScreen({ route }: Props): ReactElement {
    return (
        <OwnerOnly>
            <ApproveDevice route={route} />
        </OwnerOnly>
    );
}

function ApproveDevice({ route }: Props): ReactElement {
    const { approvalId, deviceName } = route.params;
    const t = useT();
    const toast = useToast();
    const stack = useStack();
    const { confirm, failure } = useApproval(approvalId);
    const form = useSchemaForm({
        defaultValues: { code: "" },
        errorFields: { approval_code_wrong: "code", approval_ended: "code" },
        async onSubmit({ code }) {
            await confirm(code);
            toast(t("me.approve.done"));
            stack.goBack();
        },
        schema,
    });

    return (
        <Screen
            banner={<OfflineBanner text={t("me.offline")} />}
            footer={
                <>
                    <Button
                        busy={form.pending}
                        disabled={failure !== undefined}
                        label={t("me.approve.action")}
                        onPress={form.submit}
                    />
                    <Button
                        label={t("me.approve.refuse")}
                        onPress={() => {
                            stack.goBack();
                        }}
                        variant="quiet"
                    />
                </>
            }
            title={t("me.approve.title")}
        >
            <Hero
                body={t("me.approve.body")}
                icon="phone-portrait-outline"
                modest
                title={deviceName}
            />
            <Banner
                boxed
                danger
                icon="warning-outline"
                text={t("me.approve.warning")}
            />
            <Field
                autoComplete="off"
                autoFocus
                control={form.control}
                error={
                    failure === undefined ? undefined : errorText(t, failure)
                }
                inputMode="numeric"
                label={t("me.approve.code")}
                mono
                name="code"
                onSubmitEditing={form.submit}
            />
        </Screen>
    );
}
