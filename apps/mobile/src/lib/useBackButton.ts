import { useEffect, useEffectEvent } from "react";

import { takeBackButton } from "../platform/back-button";

/** While given a function, calls it for Android's back button or the browser's. */
export function useBackButton(onPress: (() => void) | undefined): void {
    const press = useEffectEvent(() => onPress?.());
    const isWanted = onPress !== undefined;
    useEffect(() => {
        if (!isWanted) return undefined;
        return takeBackButton(() => {
            press();
        });
    }, [isWanted]);
}
