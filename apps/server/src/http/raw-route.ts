import type { FastifyRequest } from "fastify";

import type { Login } from "../auth/logins.ts";
import type { TokenService } from "../auth/tokens.ts";
import type { Services } from "../services.ts";

import { RATES } from "../limits/rates.ts";
import { bearerToken } from "./endpoint.ts";

/** For a route that is not JSON both ways. Call it in `onRequest`, before the body is read. */
export async function admitLogin(
    { limiter }: Services,
    tokens: TokenService,
    request: FastifyRequest,
): Promise<Login> {
    const login = await tokens.authenticate(bearerToken(request));
    await limiter.take(RATES.requests, login.userId);
    return login;
}
