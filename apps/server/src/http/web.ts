import type { FastifyInstance, FastifyRequest } from "fastify";

import { ProtocolError } from "@ems/protocol";
import helmet from "@fastify/helmet";
import serveStatic from "@fastify/static";
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

import type { Settings } from "../settings.ts";

export const CACHE_FOR_GOOD = "public, max-age=31536000, immutable";

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const CONTENT_SECURITY_POLICY = {
    "base-uri": ["'none'"],
    "connect-src": ["'self'", "blob:", "data:"],
    "default-src": ["'none'"],
    "font-src": ["'self'", "data:"],
    "form-action": ["'none'"],
    "frame-ancestors": ["'none'"],
    // A mini-app is framed by a page of ours, whose own policy names its origin.
    "frame-src": ["'self'"],
    "img-src": ["'self'", "blob:", "data:"],
    "manifest-src": ["'self'"],
    "media-src": ["'self'", "blob:"],
    // The device's database is SQLite compiled to WebAssembly, in a worker.
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles into the page.
    "style-src": ["'self'", "'unsafe-inline'"],
    "worker-src": ["'self'", "blob:"],
};

/** A browser is opening a page, as opposed to the app calling the API. */
export function isNavigation({ headers, method }: FastifyRequest): boolean {
    return (
        method === "GET" &&
        headers.authorization === undefined &&
        (headers.accept?.includes("text/html") ?? false)
    );
}

/** Serves the web build, and its page for any path that a browser opens. */
export async function serveWebApp(
    app: FastifyInstance,
    { EMS_SENTRY_DSN: dsn, EMS_WEB_DIR }: Settings,
): Promise<void> {
    const root = resolve(EMS_WEB_DIR);
    await app.register(helmet, {
        contentSecurityPolicy: {
            directives: {
                ...CONTENT_SECURITY_POLICY,
                "connect-src": [
                    ...CONTENT_SECURITY_POLICY["connect-src"],
                    ...(dsn ? [new URL(dsn).origin] : []),
                ],
            },
            useDefaults: false,
        },
        crossOriginOpenerPolicy: false,
        // A development build of the app shows avatars from another port.
        crossOriginResourcePolicy: { policy: "cross-origin" },
        strictTransportSecurity: { includeSubDomains: false },
    });
    await app.register(serveStatic, {
        root,
        setHeaders(reply, path) {
            reply.header(
                "cache-control",
                HASHED_NAME.test(path) ? CACHE_FOR_GOOD : "no-cache",
            );
        },
        suppressWarning: true,
    });
    app.setNotFoundHandler((request, reply) => {
        if (!isNavigation(request)) {
            throw new ProtocolError("not_found", "There is no such route");
        }
        if (!existsSync(join(root, "index.html"))) {
            throw new ProtocolError(
                "not_found",
                "The web app is not built. Run: npm run build",
            );
        }
        return reply.sendFile("index.html");
    });
}
