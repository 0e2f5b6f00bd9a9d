import { type ReactElement, useState } from "react";

import { Button } from "../../components";
import { useT } from "../../i18n";
import { defaultServer } from "../../platform/default-server";
import { LanguageList } from "../me/LanguageList";
import { AddressStep } from "./AddressStep";
import { CodeStep, type SentCode } from "./CodeStep";
import { ServerStep } from "./ServerStep";
import { Step } from "./Step";

type Page = "address" | "code" | "language" | "server";

export function SignInFlow({
    holdsChats,
}: {
    holdsChats: boolean;
}): ReactElement {
    const t = useT();
    const [page, setPage] = useState<Page>(holdsChats ? "address" : "language");
    const [sent, setSent] = useState<SentCode>();
    const goTo = (next: Page) => () => {
        setPage(next);
    };

    if (page === "language") {
        return (
            <Step
                body={t("onboarding.welcome.body")}
                footer={
                    <Button
                        label={t("common.continue")}
                        onPress={goTo(
                            defaultServer.isFixed ? "address" : "server",
                        )}
                    />
                }
                icon="chatbox"
                title={t("onboarding.welcome.title")}
            >
                <LanguageList />
            </Step>
        );
    }
    if (page === "server") {
        return (
            <ServerStep onBack={goTo("language")} onChosen={goTo("address")} />
        );
    }
    if (page === "code" && sent) {
        return <CodeStep onBack={goTo("address")} sent={sent} />;
    }
    return (
        <AddressStep
            holdsChats={holdsChats}
            onBack={goTo(defaultServer.isFixed ? "language" : "server")}
            onSent={(code) => {
                setSent(code);
                setPage("code");
            }}
            previous={sent?.address}
        />
    );
}
