import { noop } from "es-toolkit";

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

// With no DSN, Sentry's code never runs.
const reporter = dsn
    ? import("./sentry")
          .then(({ startSentry }) => startSentry(dsn))
          .catch(() => noop)
    : undefined;

export function reportCrash(error: unknown): void {
    void reporter?.then((report: (error: unknown) => void) => {
        report(error);
    });
}
