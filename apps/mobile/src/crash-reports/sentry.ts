import {
    captureException,
    type ErrorEvent,
    getClient,
    init,
    reactNativeErrorHandlersIntegration,
    type StackFrame,
} from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { errorCode } from "../i18n";

const BUNDLE_NAME = /[\w.-]+\.(?:bundle|hbc|js|jsbundle)(?=\?|$)/;
const ERROR_CODE = /^[a-z_]{1,40}$/i;
const ERROR_NAME = /^[a-z]{0,40}(?:Error|Exception)$/i;
const FUNCTION_NAME = /^[\w$.]{1,100}$/;

/** Starts Sentry with everything that it would gather by itself off. Returns how to report. */
export function startSentry(dsn: string): (error: unknown) => void {
    init({
        beforeSend: (event, { originalException }) =>
            allowed(event, originalException),
        defaultIntegrations: false,
        dsn,
        enableAutoSessionTracking: false,
        // Native reports would not pass through `beforeSend`, and they carry an install id.
        enableNative: false,
        integrations: [
            reactNativeErrorHandlersIntegration({
                onunhandledrejection: false,
            }),
        ],
        maxBreadcrumbs: 0,
        sendClientReports: false,
    });
    return (error) => void captureException(error);
}

/** A new event, built from the few fields that may leave the device. An error's text is not one. */
function allowed(event: ErrorEvent, thrown: unknown): ErrorEvent {
    const error = thrown instanceof Error ? thrown : undefined;
    return {
        event_id: event.event_id ?? "",
        exception: {
            values: [
                {
                    stacktrace: { frames: error ? framesOf(error) : [] },
                    type: ERROR_NAME.exec(error?.name ?? "")?.[0] ?? "Error",
                    value: ERROR_CODE.exec(errorCode(error) ?? "")?.[0] ?? "",
                },
            ],
        },
        level: event.level ?? "error",
        platform: "javascript",
        release: Constants.expoConfig?.version ?? "",
        tags: { os: Platform.OS },
        timestamp: event.timestamp ?? 0,
        type: undefined,
    };
}

function framesOf({ message, stack = "" }: Error): StackFrame[] {
    // The stack begins with the message, whose lines could pass for frames.
    const frames =
        getClient()?.getOptions().stackParser(stack.replace(message, "")) ?? [];
    return frames.flatMap(
        ({ colno = 0, filename = "", function: name = "", lineno = 0 }) => {
            const bundle = BUNDLE_NAME.exec(filename)?.[0];
            if (!bundle) return [];
            return {
                colno,
                filename: `app:///${bundle}`,
                function: FUNCTION_NAME.exec(name)?.[0] ?? "?",
                lineno,
            };
        },
    );
}
