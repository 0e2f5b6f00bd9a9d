import type { InitialState } from "@react-navigation/native";

import { useEffect, useRef, useState } from "react";

import { useClient, useMessenger } from "../../app/hooks";
import { reportFailure } from "../../app/report";

const PLACE = "place";

interface Place {
    initialState?: InitialState;
    onStateChange: (state: InitialState | undefined) => void;
}

/** Keeps the open screens, sealed, from a lock to the next unlock. Undefined while they are read. */
export function usePlace(): Place | undefined {
    const { lock } = useClient();
    const { cache } = useMessenger();
    const latest = useRef<InitialState>(undefined);
    const [place, setPlace] = useState<Place>();

    useEffect(() => {
        async function restore(): Promise<void> {
            const saved = await cache.getItem(PLACE);
            if (saved === null) return;
            latest.current = JSON.parse(saved) as InitialState;
            await cache.removeItem(PLACE);
        }
        void restore()
            .catch(reportFailure)
            .then(() => {
                setPlace({
                    ...(latest.current && { initialState: latest.current }),
                    onStateChange(state) {
                        latest.current = state;
                    },
                });
            });
        return () => {
            if (latest.current && lock.state.getState().phase === "locked") {
                cache
                    .setItem(PLACE, JSON.stringify(latest.current))
                    .catch(reportFailure);
            }
        };
    }, [cache, lock]);

    return place;
}
