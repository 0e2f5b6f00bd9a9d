import type { z } from "zod";

/** One HTTP route. The server, the client and the OpenAPI description are all made from these. */
export interface Route {
    /**
     * `anyone`: no token. `login`: someone who has proved an address. `device`: a login that has
     * also proved the account key, by enrolling a device. `owner`: a device whose account is not on
     * hold after "Start fresh".
     */
    access: "anyone" | "device" | "login" | "owner";
    /** A JSON body, or for GET and DELETE the query, merged with the path's parameters. */
    input: z.ZodType<object>;
    method: "DELETE" | "GET" | "PATCH" | "POST" | "PUT";
    output: z.ZodType;
    /** Parameters are written `:name`. */
    path: string;
    summary: string;
}

export type RouteInput<R extends Route> = z.output<R["input"]>;
export type RouteOutput<R extends Route> = z.output<R["output"]>;

export function hasBody(route: Route): boolean {
    return route.method !== "GET" && route.method !== "DELETE";
}

export const PATH_PARAMETER = /:(\w+)/g;
