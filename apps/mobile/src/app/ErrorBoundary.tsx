import { Component, type ReactElement, type ReactNode } from "react";

import { reportCrash } from "../crash-reports/crashes";
import { useT } from "../i18n";
import { Obstacle } from "./Obstacle";

interface State {
    crashed: boolean;
}

/** The error's text is never shown, since it may quote a message. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
    override state = { crashed: false };

    static getDerivedStateFromError(): State {
        return { crashed: true };
    }

    override componentDidCatch(error: unknown): void {
        reportCrash(error);
    }

    override render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        return (
            <Crashed
                onRetry={() => {
                    this.setState({ crashed: false });
                }}
            />
        );
    }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
    const t = useT();
    return (
        <Obstacle
            action={{ label: t("common.retry"), onPress: onRetry }}
            body={t("app.crashed.body")}
            icon="alert-circle-outline"
            title={t("app.crashed.title")}
        />
    );
}
