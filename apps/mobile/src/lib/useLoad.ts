import { useEffect, useState } from "react";

/** The part of a react-query result that `Loaded` reads. */
export interface Loading<Data> {
    data: Data | undefined;
    error: unknown;
    isError: boolean;
    isPaused?: boolean;
    isPlaceholderData?: boolean;
    refetch: () => unknown;
}

/** For what must stay out of the query cache, which is saved to disk. Loads again when `load` changes. */
export function useLoad<Data>(load: () => Promise<Data>): Loading<Data> {
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState<{ data?: Data; error?: unknown }>(
        {},
    );

    useEffect(() => {
        let wanted = true;
        load().then(
            (data) => {
                if (wanted) setOutcome({ data });
            },
            (error: unknown) => {
                if (wanted) setOutcome({ error });
            },
        );
        return () => {
            wanted = false;
        };
    }, [attempt, load]);

    return {
        data: outcome.data,
        error: outcome.error,
        isError: "error" in outcome,
        refetch() {
            setOutcome({});
            setAttempt(attempt + 1);
        },
    };
}
