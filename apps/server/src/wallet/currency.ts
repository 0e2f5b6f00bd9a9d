import type { Currency } from "@ems/protocol";

import type { Services } from "../services.ts";

/** The setting's currency. Once there is a transfer it is fixed, or every amount would change its meaning. */
export function openCurrency({
    database,
    settings: { EMS_CURRENCY: code },
}: Services): Promise<Currency> {
    const { maximumFractionDigits: decimals = 0 } = new Intl.NumberFormat(
        "en",
        { currency: code, style: "currency" },
    ).resolvedOptions();

    return database.write(async (sql) => {
        await sql
            .insertInto("ledgerCurrency")
            .values({ code, decimals, id: 1 })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        await sql
            .updateTable("ledgerCurrency")
            .set({ code, decimals })
            .where((row) =>
                row.not(
                    row.exists(
                        row.selectFrom("transfers").select("transfers.id"),
                    ),
                ),
            )
            .execute();
        const kept = await sql
            .selectFrom("ledgerCurrency")
            .select(["code", "decimals"])
            .executeTakeFirstOrThrow();
        if (kept.code === code) return kept;
        throw new Error(
            `EMS_CURRENCY: The wallets hold ${kept.code}, which cannot change to ${code}`,
        );
    });
}
