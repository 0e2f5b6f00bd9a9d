import { pino } from "pino";

import { openPostgres } from "../../src/database/postgres.ts";
import { migrate } from "../../src/database/schema.ts";
import { startPostgres } from "../support/cluster.ts";

/** One PostgreSQL for the whole run. It is migrated once, and each test takes a copy. */
export async function setup({ provide }) {
    const { close, url } = await startPostgres();
    const template = await openPostgres(
        new URL("template1", url).href,
        pino({ enabled: false }),
    );
    await template.write(migrate).finally(template.close);
    provide("postgresUrl", url);
    return close;
}
