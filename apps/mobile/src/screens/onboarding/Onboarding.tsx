import type { AccountState } from "@ems/client";
import type { ReactElement } from "react";

import { useClient, useMessenger } from "../../app/hooks";
import { Starting } from "../../app/Starting";
import { Button } from "../../components";
import { invalidText, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { KeyFlow } from "./KeyFlow";
import { OtherAccountStep } from "./OtherAccountStep";
import { ProfileStep } from "./ProfileStep";
import { SignInFlow } from "./SignInFlow";
import { Step } from "./Step";

interface Props {
    state: Exclude<AccountState, { stage: "ready" }>;
}

/** The client decides the stage, so closing the app halfway comes back to the same place. */
export function Onboarding({ state }: Props): ReactElement {
    const t = useT();
    const { signIn } = useClient();
    const { account } = useMessenger();
    const signOut = useAction(() => signIn.signOut());

    switch (state.stage) {
        case "needs-key":
            return <KeyFlow onBack={signOut.run} />;
        case "needs-profile":
            return <ProfileStep onBack={signOut.run} />;
        case "other-account":
            return <OtherAccountStep onBack={signOut.run} />;
        case "signed-out":
            return <SignInFlow holdsChats={state.holdsChats} />;
        case "stalled":
            return (
                <Step
                    body={invalidText(t, state.reason)}
                    footer={
                        <Button
                            label={t("common.retry")}
                            onPress={() => void account.advance()}
                        />
                    }
                    icon="alert-circle-outline"
                    onBack={signOut.run}
                    title={t("onboarding.stalled")}
                />
            );
        case "working":
            return <Starting label={t("onboarding.working")} />;
    }
}
