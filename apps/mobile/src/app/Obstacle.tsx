import type { ComponentProps, ReactElement } from "react";

import { Button, Hero, Screen } from "../components";

interface Props extends ComponentProps<typeof Hero> {
    action?: ComponentProps<typeof Button> | undefined;
}

/** A whole screen that says why the app cannot open, and what to do about it. */
export function Obstacle({ action, ...hero }: Props): ReactElement {
    return (
        <Screen backdrop footer={action && <Button {...action} />}>
            <Hero {...hero} />
        </Screen>
    );
}
