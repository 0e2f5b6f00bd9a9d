import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { useMessenger } from "../../app/hooks";
import { Button, CodeBlock, LoadingState } from "../../components";
import { errorCode, errorText, useT } from "../../i18n";
import { Step } from "./Step";

interface Progress {
    /** Until the user has said that the other device took the code. */
    accept?: () => void;
    code?: string;
    error?: unknown;
}

export function ApprovalStep({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const { account } = useMessenger();
    const [{ accept, code, error }, setProgress] = useState<Progress>({});
    const hasFailed = error !== undefined;

    useEffect(() => {
        if (hasFailed) return undefined;
        const request = new AbortController();
        account
            .requestApproval(
                (shown) =>
                    new Promise((resolve) => {
                        setProgress({
                            accept() {
                                setProgress({ code: shown });
                                resolve();
                            },
                            code: shown,
                        });
                    }),
                request.signal,
            )
            .catch((failure: unknown) => {
                if (!request.signal.aborted) setProgress({ error: failure });
            });
        return () => {
            request.abort();
        };
    }, [account, hasFailed]);

    if (hasFailed) {
        return (
            <Step
                body={
                    errorCode(error) === "approval_ended"
                        ? t("onboarding.approval.ended")
                        : errorText(t, error)
                }
                footer={
                    <Button
                        label={t("onboarding.approval.again")}
                        onPress={() => {
                            setProgress({});
                        }}
                    />
                }
                icon="close-circle-outline"
                onBack={onBack}
                title={t("onboarding.approval.failed")}
            />
        );
    }
    return (
        <Step
            body={t(
                code
                    ? "onboarding.approval.typeCode"
                    : "onboarding.approval.body",
            )}
            footer={
                code && (
                    <Button
                        busy={!accept}
                        label={t("onboarding.approval.accepted")}
                        onPress={() => accept?.()}
                    />
                )
            }
            icon="phone-portrait-outline"
            onBack={onBack}
            title={t("onboarding.approval.title")}
        >
            {code ? (
                <CodeBlock
                    large
                    text={code.replace(/\d{3}(?=\d{3})/g, "$& ")}
                />
            ) : (
                <Waiting />
            )}
        </Step>
    );
}

function Waiting(): ReactElement {
    const t = useT();
    return (
        <View>
            <LoadingState label={t("onboarding.approval.waiting")} />
        </View>
    );
}
