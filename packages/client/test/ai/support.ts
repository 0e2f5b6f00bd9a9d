import { startScriptedModel } from "@ems/server/testing";
import { onTestFinished } from "vitest";

import { createWorld } from "../support/world.ts";

export async function worldWithModel(settings = {}) {
    const model = await startScriptedModel();
    onTestFinished(model.close);
    const world = await createWorld({
        settings: { ...model.settings, ...settings },
    });
    return { ...world, model };
}
