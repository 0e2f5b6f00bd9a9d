import { useEffect, useState } from "react";

import { restoreLanguage } from "../i18n";

/** Whether the app can speak. A language that fails to load leaves English in its place. */
export function useRestoredLanguage(): boolean {
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        const settle = (): void => {
            setIsSettled(true);
        };
        restoreLanguage().then(settle, settle);
    }, []);
    return isSettled;
}
