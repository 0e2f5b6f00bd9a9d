import { z } from "zod";

import type { Route } from "../routes.ts";

import {
    base64Of,
    bytesSchema,
    idSchema,
    keySchema,
    timeSchema,
} from "../values.ts";
import { deviceNameSchema } from "./routes.ts";

const key = base64Of(keySchema);
const sealedAccountKey = base64Of(bytesSchema(256));
const byId = z.object({ approvalId: idSchema });

/** The three optional fields are filled once each, in the order of the routes' summaries. */
const approvalSchema = z.object({
    approverKey: key.optional(),
    commitment: key,
    createdAt: timeSchema,
    deviceName: z.string(),
    id: idSchema,
    requesterKey: key.optional(),
    sealedAccountKey: sealedAccountKey.optional(),
});

export type Approval = z.infer<typeof approvalSchema>;

export const approvalRoutes = {
    answer: {
        access: "device",
        input: byId.extend({ approverKey: key }),
        method: "POST",
        output: z.object({}),
        path: "/approvals/:approvalId/answer",
        summary: "Step 2: an enrolled device offers its key",
    },
    end: {
        access: "login",
        input: byId,
        method: "DELETE",
        output: z.object({}),
        path: "/approvals/:approvalId",
        summary: "Refuse a request, or withdraw your own",
    },
    grant: {
        access: "device",
        input: byId.extend({ sealedAccountKey }),
        method: "POST",
        output: z.object({}),
        path: "/approvals/:approvalId/grant",
        summary: "Step 4: the codes matched, so the account key goes across",
    },
    pending: {
        access: "device",
        input: z.object({}),
        method: "GET",
        output: z.object({ approvals: z.array(approvalSchema) }),
        path: "/approvals",
        summary: "New devices that wait for approval",
    },
    read: {
        access: "login",
        input: byId,
        method: "GET",
        output: approvalSchema,
        path: "/approvals/:approvalId",
        summary: "How far a request has come",
    },
    request: {
        access: "login",
        input: z.object({ commitment: key, deviceName: deviceNameSchema }),
        method: "POST",
        output: byId,
        path: "/approvals",
        summary: "Step 1: a new device commits to its key",
    },
    reveal: {
        access: "login",
        input: byId.extend({ requesterKey: key }),
        method: "POST",
        output: z.object({}),
        path: "/approvals/:approvalId/reveal",
        summary: "Step 3: the new device reveals its key",
    },
} as const satisfies Record<string, Route>;
