import {
    BUSINESS_LIMITS,
    EXTRACTION_PATH,
    HOUR_MS,
    parseInput,
} from "@ems/protocol";
import { z } from "zod";

import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";

import { requireDevice } from "../auth/logins.ts";
import { admitLogin } from "../http/raw-route.ts";
import { botEndpoints, findBot } from "./bots.ts";
import { documentEndpoints } from "./documents.ts";
import { createExtractor } from "./extraction/index.ts";
import { ruleEndpoints } from "./rules.ts";

const FILE_MIME = "application/octet-stream";
const FILES: Rate = { count: 200, perMs: HOUR_MS, what: "files to read" };

const fileSchema = z.instanceof(Buffer, {
    error: `The body must be ${FILE_MIME}`,
});

export function createBusiness(
    services: Services,
    tokens: TokenService,
): Feature {
    const extractText = createExtractor();
    return {
        departure: {
            async dependents(sql, userId) {
                const bot = await findBot(sql, "ownerId", userId);
                return bot ? [bot.id] : [];
            },
        },
        endpoints: [
            ...botEndpoints(services, tokens),
            ...documentEndpoints(services),
            ...ruleEndpoints(services),
        ],
        mount(app) {
            app.register((scope, _, registered) => {
                scope.removeAllContentTypeParsers();
                scope.addContentTypeParser(
                    FILE_MIME,
                    { parseAs: "buffer" },
                    (_request, body, done) => {
                        done(null, body);
                    },
                );
                scope.post(EXTRACTION_PATH, {
                    bodyLimit: BUSINESS_LIMITS.fileBytes,
                    async handler({ body }, reply) {
                        reply.header("cache-control", "no-store");
                        return {
                            text: await extractText(
                                parseInput(fileSchema, body),
                            ),
                        };
                    },
                    async onRequest(request) {
                        const { userId } = requireDevice(
                            await admitLogin(services, tokens, request),
                        );
                        await services.limiter.take(FILES, userId);
                    },
                });
                registered();
            });
        },
    };
}
