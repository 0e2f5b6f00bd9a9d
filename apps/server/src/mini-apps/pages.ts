import type { FastifyInstance, FastifyReply } from "fastify";

import {
    demand,
    inLanguage,
    localeSchema,
    MINI_APP_FRAME_PATH,
    parseInput,
} from "@ems/protocol";
import serveStatic from "@fastify/static";
import { escape } from "es-toolkit";
import { globSync } from "node:fs";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";

import type { Services } from "../services.ts";

import { requireLive } from "./catalog.ts";
import { liveSamples, SAMPLES_PATH } from "./samples.ts";

const PUBLIC = fileURLToPath(new URL("../../mini-apps", import.meta.url));

/** `sandbox` gives the page an origin of its own, which matches no other, wherever it is opened. */
const SAMPLE_POLICY =
    "sandbox allow-scripts allow-forms; default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; connect-src 'self'; form-action 'none'; base-uri 'none'";

export function mountPages(
    app: FastifyInstance,
    { database, settings }: Services,
): void {
    app.get("/mini-app-bridge.js", (_, reply) =>
        reply.sendFile("bridge.js", PUBLIC),
    );

    // A frame can go only where its parent's policy allows. This parent allows one origin.
    app.get<{
        Params: { miniAppId: string };
        Querystring: { language?: unknown };
    }>(
        MINI_APP_FRAME_PATH,
        async ({ headers, params: { miniAppId }, query }, reply) => {
            // On its own it would fill the window under our address, and could pose as the app.
            demand(
                headers["sec-fetch-dest"] !== "document",
                "Open this mini-app in the messenger",
                "forbidden",
            );
            const live = await requireLive(settings, database.read, miniAppId);
            const isSample = live.developer === null;
            const source = isSample ? "'self'" : new URL(live.url).origin;
            const language = parseInput(
                localeSchema.optional(),
                query.language,
            );
            const url = isSample ? inLanguage(live.url, language) : live.url;
            allowFraming(
                reply,
                `default-src 'none'; frame-src ${source}; style-src 'unsafe-inline'`,
            );
            return reply
                .header("cache-control", "no-store")
                .type("text/html; charset=utf-8")
                .send(framePage(live.name, url));
        },
    );

    if (liveSamples(settings).length === 0) return;
    // Many systems lack these scripts. The web app has them, under names that change with their contents.
    for (const font of ["NotoSansKhmer", "NotoSansThai"])
        app.get(`${SAMPLES_PATH}${font}.ttf`, (_, reply) => {
            const cwd = settings.EMS_WEB_DIR;
            const file = globSync(`assets/${font}_*.ttf`, { cwd }).at(0);
            demand(file, "The web app is not built", "not_found");
            return reply.redirect(`/assets/${basename(file)}`);
        });
    app.register(serveStatic, {
        decorateReply: false,
        prefix: SAMPLES_PATH,
        root: `${PUBLIC}/samples`,
        setHeaders(reply) {
            allowFraming(reply, SAMPLE_POLICY);
        },
    });
}

/** In place of the web app's own policy, under which nothing can be framed. */
function allowFraming(reply: FastifyReply, policy: string): void {
    reply.raw.removeHeader("x-frame-options");
    reply.header("content-security-policy", policy);
}

function framePage(name: string, url: string): string {
    return `<!doctype html>
<title>${escape(name)}</title>
<style>:root { color-scheme: dark } iframe { border: 0; height: 100%; inset: 0; position: fixed; width: 100% }</style>
<iframe sandbox="allow-scripts allow-forms allow-same-origin" src="${escape(url)}" title="${escape(name)}"></iframe>`;
}
