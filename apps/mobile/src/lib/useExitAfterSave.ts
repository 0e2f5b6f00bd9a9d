import { useEffect, useState } from "react";

interface Exit {
    /** Navigates after the next render, in which `isSaved` has lifted the screen's discard guard. */
    exit: (navigate: () => void) => void;
    isSaved: boolean;
}

export function useExitAfterSave(): Exit {
    const [pending, setPending] = useState<{ navigate: () => void }>();
    useEffect(() => {
        pending?.navigate();
    }, [pending]);
    return {
        exit(navigate) {
            setPending({ navigate });
        },
        isSaved: pending !== undefined,
    };
}
