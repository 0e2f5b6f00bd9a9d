import { z } from "zod";

const webAddress = z.url({ protocol: /^https?$/ });

const settingsSchema = z
    .object({
        EMS_BOT_DATA_DIR: z.string().default("./bot-data"),
        EMS_BOT_TOKEN: z.string().min(32),
        EMS_LOG_LEVEL: z
            .enum(["debug", "info", "warn", "error", "silent"])
            .default("info"),
        EMS_MODEL_KEY: z.string().optional(),
        EMS_MODEL_NAME: z.string().optional(),
        EMS_MODEL_TIMEOUT_SEC: z.coerce
            .number()
            .positive()
            .max(300)
            .default(60),
        EMS_MODEL_URL: webAddress.optional(),
        EMS_SERVER_URL: webAddress
            .transform((url) => new URL(url).origin)
            .default("http://localhost:8080"),
    })
    .refine(
        ({ EMS_MODEL_NAME, EMS_MODEL_URL }) => !EMS_MODEL_URL || EMS_MODEL_NAME,
        {
            error: "Needed with EMS_MODEL_URL",
            path: ["EMS_MODEL_NAME"],
        },
    );

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Throws an error that names every variable at fault. */
export function readSettings(
    environment: Record<string, string | undefined>,
): Settings {
    const result = settingsSchema.safeParse(
        Object.fromEntries(
            Object.entries(environment).map(([name, value]) => [
                name,
                value?.trim() || undefined,
            ]),
        ),
    );
    if (result.success) return result.data;
    throw new Error(z.prettifyError(result.error));
}
