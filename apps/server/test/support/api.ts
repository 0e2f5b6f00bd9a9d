import type { Route, RouteOutput } from "@ems/protocol";

import {
    errorBodySchema,
    hasBody,
    PATH_PARAMETER,
    ProtocolError,
} from "@ems/protocol";
import { z } from "zod";

/** Calls a route as the app would. A refusal rejects with its `ProtocolError`. */
export type Call = <R extends Route>(
    route: R,
    input?: Partial<z.output<R["input"]>>,
) => Promise<RouteOutput<R>>;

export function caller(url: string, accessToken?: string): Call {
    return async <R extends Route>(route: R, input: object = {}) => {
        const fields = new Map(
            Object.entries(
                z.encode(route.input, input) as Record<
                    string,
                    string | undefined
                >,
            ),
        );
        const path = route.path.replace(PATH_PARAMETER, (_, name: string) => {
            const value = fields.get(name) ?? "";
            fields.delete(name);
            return encodeURIComponent(value);
        });
        const rest = JSON.stringify(Object.fromEntries(fields));
        const query = new URLSearchParams(
            hasBody(route) ? {} : (JSON.parse(rest) as Record<string, string>),
        );
        const response = await fetch(`${url}${path}?${query.toString()}`, {
            body: hasBody(route) ? rest : null,
            headers: {
                ...(hasBody(route) && { "content-type": "application/json" }),
                ...(accessToken && { authorization: `Bearer ${accessToken}` }),
            },
            method: route.method,
        });
        const body = await response.json();
        if (!response.ok)
            throw ProtocolError.from(errorBodySchema.parse(body).error);
        return route.output.parse(body) as RouteOutput<R>;
    };
}

/** The code that the request was refused with, or "ok". */
export async function outcomeOf(request: Promise<unknown>): Promise<string> {
    try {
        await request;
        return "ok";
    } catch (error) {
        if (error instanceof ProtocolError) return error.code;
        throw error;
    }
}
