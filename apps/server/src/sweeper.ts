import { MINUTE_MS } from "@ems/protocol";

import type { Feature } from "./feature.ts";
import type { Services } from "./services.ts";

const INTERVAL_MS = 10 * MINUTE_MS;

interface Sweeper {
    stop: () => Promise<void>;
    sweep: () => Promise<void>;
}

export function startSweeper(
    { database, limiter, log }: Services,
    features: Feature[],
): Sweeper {
    const jobs = [
        ...features.flatMap(({ sweep }) => sweep ?? []),
        limiter.sweep,
        database.scrub,
    ];
    let lastRound = Promise.resolve();

    function sweep(): Promise<void> {
        lastRound = lastRound.then(async () => {
            for (const job of jobs) {
                await job().catch((err: unknown) => {
                    log.error({ err }, "A clean-up job failed");
                });
            }
        });
        return lastRound;
    }

    const timer = setInterval(() => void sweep(), INTERVAL_MS);
    void sweep();
    return {
        stop() {
            clearInterval(timer);
            return lastRound;
        },
        sweep,
    };
}
