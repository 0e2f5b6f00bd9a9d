import type { ClientEvent } from "@ems/protocol";
import type { z } from "zod";

import { checkInput } from "@ems/protocol";

import type { Core } from "../core.ts";

import { ClientError } from "../errors.ts";

/** Sends an event, and checks the shape of its reply's result. */
export async function ask<Result>(
    { connection }: Core,
    schema: z.ZodType<Result>,
    event: ClientEvent,
): Promise<Result> {
    const result = checkInput(schema, await connection.request(event));
    if (result.success) return result.data;
    throw new ClientError("untrusted_reply", { cause: result.error });
}
