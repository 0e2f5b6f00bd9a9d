import type { MiniApp, Offer, Point } from "@ems/protocol";

import {
    CELLS_PER_DEGREE,
    demand,
    distanceKm,
    inLanguage,
    MINI_APP_FRAME_PATH,
    miniAppRoutes,
} from "@ems/protocol";
import { sortBy } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Bridge, BridgePrompts, HostedApp } from "./bridge.ts";

import { createBridge } from "./bridge.ts";

export interface MiniApps {
    /** One for each time that a mini-app is opened. A consent lasts as long. */
    connect(app: HostedApp, prompts: BridgePrompts): Bridge;
    gallery(): Promise<MiniApp[]>;
    /** Nearest first. The server hears only a cell of about 11 km, and no token. */
    nearbyOffers(here: Point): Promise<NearbyOffer[]>;
    /** Refuses a mini-app that is not live. Only a sample is told the language. */
    open(miniAppId: string, language?: string): Promise<HostedApp>;
}

export type NearbyOffer = Offer & { km: number; miniAppName: string };

export function createMiniApps(core: Core): MiniApps {
    const { http } = core;
    return {
        connect: (app, prompts) => createBridge(core, app, prompts),
        gallery: async () =>
            (await http.call(miniAppRoutes.gallery, {})).miniApps,
        async nearbyOffers(here) {
            const { offers } = await http.call(miniAppRoutes.nearbyOffers, {
                latitudeCell: Math.round(here.latitude * CELLS_PER_DEGREE),
                longitudeCell: Math.round(here.longitude * CELLS_PER_DEGREE),
            });
            const reaching = offers
                .map((offer) => ({ ...offer, km: distanceKm(here, offer) }))
                .filter(({ km, radiusKm }) => km <= radiusKm);
            return sortBy(reaching, ["km"]);
        },
        async open(miniAppId, language) {
            const app = await http.call(miniAppRoutes.open, { miniAppId });
            const isSample = app.developer === null;
            const server = new URL(http.url("/"));
            const { href, origin, protocol } = new URL(app.url, server);
            demand(
                isSample
                    ? origin === server.origin
                    : origin !== server.origin && protocol === "https:",
                "A mini-app needs an HTTPS origin of its own",
                "mini_app_not_live",
            );
            const told = isSample ? language : undefined;
            const frame = MINI_APP_FRAME_PATH.replace(":miniAppId", app.id);
            return {
                ...app,
                frameUrl: inLanguage(http.url(frame), told),
                isSample,
                origin,
                url: inLanguage(href, told),
            };
        },
    };
}
