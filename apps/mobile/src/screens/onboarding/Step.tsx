import type { ComponentProps, ReactElement, ReactNode } from "react";

import { Hero, Screen } from "../../components";
import { useBackButton } from "../../lib/useBackButton";

interface Props extends ComponentProps<typeof Hero> {
    children?: ReactNode;
    footer?: ReactNode;
    onBack?: (() => void) | undefined;
}

/** One page of onboarding. The system's back button does what the one in the header does. */
export function Step({
    children,
    footer,
    onBack,
    ...hero
}: Props): ReactElement {
    useBackButton(onBack);
    return (
        <Screen backdrop footer={footer} onBack={onBack}>
            <Hero {...hero} />
            {children}
        </Screen>
    );
}
