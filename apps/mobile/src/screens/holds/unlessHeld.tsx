import type { FunctionComponent } from "react";

import { HoldScreen } from "./HoldScreen";
import { useHold } from "./useHold";

/** The server refuses all that this screen would ask for during a hold, so the hold takes its place. */
export function unlessHeld(Page: FunctionComponent): FunctionComponent {
    return function PageUnlessHeld() {
        const hold = useHold().data;
        return hold ? <HoldScreen hold={hold} /> : <Page />;
    };
}
