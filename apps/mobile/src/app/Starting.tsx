import type { ReactElement } from "react";

import { LoadingState, Screen } from "../components";

export function Starting({
    label,
}: {
    label?: string | undefined;
}): ReactElement {
    return (
        <Screen backdrop>
            <LoadingState label={label} />
        </Screen>
    );
}
