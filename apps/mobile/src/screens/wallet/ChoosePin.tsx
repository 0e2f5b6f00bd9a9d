import { isGuessable } from "@ems/client";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import { useT } from "../../i18n";
import { PinPrompt } from "./PinPrompt";
import { useWalletChange } from "./queries";

interface Props {
    needsCurrent: boolean;
    onChosen: () => void;
}

/** The old PIN comes last, so that a slip in it does not cost the new one. */
export function ChoosePin({ needsCurrent, onChosen }: Props): ReactElement {
    const t = useT();
    const change = useWalletChange();
    const { wallet } = useMessenger();
    const [chosen, setChosen] = useState("");
    const [step, setStep] = useState<"again" | "current" | "new">("new");

    async function take(pin: string): Promise<string | undefined> {
        if (step === "new") {
            if (isGuessable(pin)) return t("wallet.pin.guessable");
            setChosen(pin);
            setStep("again");
        } else if (step === "again" && pin !== chosen) {
            setStep("new");
            return t("wallet.pin.mismatch");
        } else if (step === "again" && needsCurrent) setStep("current");
        else {
            await change(wallet.setPin(chosen, needsCurrent ? pin : undefined));
            onChosen();
        }
        return undefined;
    }

    return <PinPrompt hint={t(`wallet.pin.steps.${step}`)} onPin={take} />;
}
