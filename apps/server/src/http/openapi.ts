import type { Route } from "@ems/protocol";

import { errorBodySchema, hasBody, PATH_PARAMETER } from "@ems/protocol";
import { z } from "zod";

import type { DescribedRoute } from "./raw-descriptions.ts";

import manifest from "../../package.json" with { type: "json" };
import { RAW_ROUTES } from "./raw-descriptions.ts";

const JSON_MIME = "application/json";

const NEEDS = {
    anyone: "Needs no token.",
    device: "Needs the token of a login that is tied to a device.",
    login: "Needs the token of any login.",
    owner: "Needs the token of a device whose account is not on hold.",
};

export function describeApi(routes: Route[]): object {
    const paths: Record<string, object> = {};
    for (const route of [...routes, ...RAW_ROUTES]) {
        const path = route.path.replace(PATH_PARAMETER, "{$1}");
        paths[path] = {
            ...paths[path],
            [route.method.toLowerCase()]: describeRoute(route),
        };
    }
    return {
        components: {
            responses: {
                refusal: {
                    content: asJson(onTheWire(errorBodySchema)),
                    description: "A refusal",
                },
            },
            securitySchemes: { bearer: { scheme: "bearer", type: "http" } },
        },
        info: { title: "Encrypted Messaging Super", version: manifest.version },
        openapi: "3.1.0",
        paths,
    };
}

function asJson(schema: object): object {
    return { [JSON_MIME]: { schema } };
}

function describeRoute(route: DescribedRoute): object {
    const input = onTheWire(route.input);
    const inPath = [...route.path.matchAll(PATH_PARAMETER)].map(
        ([, name]) => name,
    );
    const fields = Object.entries(input.properties ?? {});
    const isParameter = (name: string): boolean =>
        inPath.includes(name) || !hasBody(route);
    const body = {
        ...input,
        properties: Object.fromEntries(
            fields.filter(([name]) => !isParameter(name)),
        ),
        required: input.required?.filter((name) => !isParameter(name)),
    };
    const { gives = JSON_MIME, takes } = route;
    const content = takes ? { [takes]: {} } : asJson(body);
    return {
        description: NEEDS[route.access],
        parameters: fields
            .filter(([name]) => isParameter(name))
            .map(([name, schema]) => ({
                in: inPath.includes(name) ? "path" : "query",
                name,
                required: input.required?.includes(name) ?? false,
                schema,
            })),
        requestBody: hasBody(route) ? { content } : undefined,
        responses: {
            200: {
                content: { [gives]: { schema: onTheWire(route.output) } },
                description: "Done",
            },
            default: { $ref: "#/components/responses/refusal" },
        },
        security: route.access === "anyone" ? [] : [{ bearer: [] }],
        summary: route.summary,
    };
}

/** A codec's input side is what JSON carries, in both directions. */
function onTheWire(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
    const { $schema, ...described } = z.toJSONSchema(schema, { io: "input" });
    return described;
}
