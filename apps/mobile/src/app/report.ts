import { reportCrash } from "../crash-reports/crashes";
import { errorCode } from "../i18n";

/**
 * Hands a background failure to the runtime as an unhandled rejection, which is logged and never
 * fatal. Its message stays behind, because it may quote what someone wrote.
 */
export function reportFailure(error: unknown): void {
    reportCrash(error);
    const kind = error instanceof Error ? error.name : typeof error;
    const failure = new Error(
        `Background work failed: ${errorCode(error) ?? kind}`,
        __DEV__ ? { cause: error } : {},
    );
    if (error instanceof Error && error.stack !== undefined) {
        failure.stack = `${failure.message}\n${error.stack.replace(error.message, "")}`;
    }
    void Promise.reject(failure);
}
