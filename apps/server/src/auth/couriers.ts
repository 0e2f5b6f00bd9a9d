import { SECOND_MS } from "@ems/protocol";
import { createTransport } from "nodemailer";

import type { Settings } from "../settings.ts";
import type { codeMessage } from "./strings.ts";

/** Under the 15 seconds that the app waits for its answer. */
const TIMEOUT_MS = 10 * SECOND_MS;

/** Its errors may quote the address, so only their `code` is ever logged. */
export type Courier = (
    to: string,
    message: ReturnType<typeof codeMessage>,
) => Promise<void>;

/** The ways to send a code that the operator has set up. */
export function createCouriers(
    settings: Settings,
): Record<"email" | "phone", Courier | undefined> {
    const { EMS_MAIL_FROM, EMS_SMS_TOKEN, EMS_SMS_URL, EMS_SMTP_URL } =
        settings;
    return {
        email:
            EMS_SMTP_URL && EMS_MAIL_FROM
                ? byMail(EMS_SMTP_URL, EMS_MAIL_FROM)
                : undefined,
        phone: EMS_SMS_URL ? byGateway(EMS_SMS_URL, EMS_SMS_TOKEN) : undefined,
    };
}

function byGateway(url: string, token: string | undefined): Courier {
    return async (to, { sms }) => {
        const response = await fetch(url, {
            body: JSON.stringify({ text: sms, to }),
            headers: {
                "content-type": "application/json",
                ...(token && { authorization: `Bearer ${token}` }),
            },
            method: "POST",
            redirect: "manual",
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        await response.body?.cancel();
        if (!response.ok) {
            throw Object.assign(new Error("The gateway refused"), {
                code: `HTTP ${response.status}`,
            });
        }
    };
}

function byMail(url: string, from: string): Courier {
    const transport = createTransport({
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
        url,
    });
    return async (address, { body, subject }) => {
        await transport.sendMail({
            from,
            subject,
            text: body,
            to: { address, name: "" },
        });
    };
}
