import { LONGEST_MODEL_WAIT_MS, SECOND_MS } from "@ems/protocol";
import { fileURLToPath } from "node:url";
import { z } from "zod";

const WEB_BUILD = fileURLToPath(new URL("../../mobile/dist", import.meta.url));

const count = z.coerce.number().int().positive();

const port = z.coerce.number().int().min(0).max(65535);

/** Unset, it is `local` in a demo and `off` otherwise. */
const standIn = z.enum(["local", "off"]).optional();

const settingsSchema = z
    .object({
        EMS_BILLING: standIn,
        EMS_BOT_TOKEN: z.string().min(32).optional(),
        EMS_CODES_PER_IP_HOUR: count.default(60),
        EMS_CURRENCY: z
            .string()
            .toUpperCase()
            .pipe(
                z.enum(Intl.supportedValuesOf("currency"), {
                    error: "Not an ISO 4217 code, such as USD",
                }),
            )
            .default("USD"),
        EMS_DATA_DIR: z.string().default("./data"),
        EMS_DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
        EMS_HOST: z.string().default("127.0.0.1"),
        EMS_LOG_LEVEL: z
            .enum(["debug", "info", "warn", "error", "silent"])
            .default("info"),
        EMS_MAIL_FROM: z.string().optional(),
        EMS_MEDIA_QUOTA_MIB: count.default(4096),
        EMS_METRICS_HOST: z.string().default("127.0.0.1"),
        EMS_METRICS_PORT: port.optional(),
        EMS_MODEL_KEY: z.string().optional(),
        EMS_MODEL_NAME: z.string().optional(),
        EMS_MODEL_TIMEOUT_SEC: z.coerce
            .number()
            .positive()
            .max(LONGEST_MODEL_WAIT_MS / SECOND_MS)
            .default(60),
        EMS_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
        EMS_NATS_URL: z
            .string()
            .transform((list) => list.split(/\s*,\s*/))
            .pipe(z.array(z.url({ protocol: /^(nats|tls)$/ })))
            .optional(),
        EMS_NEW_SOCKETS_PER_IP: count.default(500),
        EMS_PREMIUM_PROMOTION: z.stringbool().default(true),
        EMS_REQUESTS_PER_IP_MINUTE: count.default(6000),
        EMS_S3_ACCESS_KEY: z.string().optional(),
        EMS_S3_REGION: z.string().default("us-east-1"),
        EMS_S3_SECRET_KEY: z.string().optional(),
        EMS_S3_URL: z
            .url({ protocol: /^https?$/ })
            .regex(/^[^?#@]*$/, "Give the bucket's address alone")
            .optional(),
        EMS_SAMPLE_MINI_APPS: z.stringbool().optional(),
        EMS_SECRET: z.string().min(32).optional(),
        EMS_SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
        EMS_SMS_TOKEN: z.string().optional(),
        EMS_SMS_URL: z.url({ protocol: /^https?$/ }).optional(),
        EMS_SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
        EMS_TOP_UP: standIn,
        EMS_TRUSTED_PROXIES: z
            .string()
            .transform((list) => list.split(/\s*,\s*/))
            .pipe(
                z.array(
                    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
                        error: "Not an IP address or range",
                    }),
                ),
            )
            .optional(),
        EMS_TURN_HOST: z
            .ipv4()
            .refine(
                (ip) => ip !== "0.0.0.0",
                "Name one address of this machine",
            )
            .default("127.0.0.1"),
        EMS_TURN_PORT: z.coerce.number().int().min(0).max(65535).default(0),
        EMS_TURN_SECRET: z.string().min(32).optional(),
        EMS_TURN_URLS: z
            .string()
            .transform((list) => list.split(/\s*,\s*/))
            .pipe(
                z.array(
                    z
                        .string()
                        .regex(/^turns?:\S+$/, "Not a turn: or turns: URL"),
                ),
            )
            .optional(),
        EMS_WEB_DIR: z.string().default(WEB_BUILD),
        PORT: port.default(8080),
    })
    .refine(
        ({ EMS_MODEL_NAME, EMS_MODEL_URL }) => !EMS_MODEL_URL || EMS_MODEL_NAME,
        { error: "Needed with EMS_MODEL_URL", path: ["EMS_MODEL_NAME"] },
    )
    .refine(
        ({ EMS_S3_ACCESS_KEY, EMS_S3_URL }) => !EMS_S3_URL || EMS_S3_ACCESS_KEY,
        { error: "Needed with EMS_S3_URL", path: ["EMS_S3_ACCESS_KEY"] },
    )
    .refine(
        ({ EMS_S3_SECRET_KEY, EMS_S3_URL }) => !EMS_S3_URL || EMS_S3_SECRET_KEY,
        { error: "Needed with EMS_S3_URL", path: ["EMS_S3_SECRET_KEY"] },
    )
    .refine(
        ({ EMS_MAIL_FROM, EMS_SMTP_URL }) => !EMS_SMTP_URL || EMS_MAIL_FROM,
        {
            error: "Needed with EMS_SMTP_URL",
            path: ["EMS_MAIL_FROM"],
        },
    )
    .refine(
        ({ EMS_TURN_SECRET, EMS_TURN_URLS }) =>
            !EMS_TURN_SECRET || EMS_TURN_URLS,
        {
            error: "Needed with EMS_TURN_SECRET",
            path: ["EMS_TURN_URLS"],
        },
    );

export type Environment = Record<string, string | undefined>;

export type Settings = z.infer<typeof settingsSchema> & {
    /** Turns the stand-ins on. It is a flag and no variable, so that it is never inherited. */
    demo: boolean;
};

/** An empty variable counts as unset. Throws an error that names every variable at fault. */
export function readSettings(environment: Environment, demo = false): Settings {
    const given = Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()] as const)
        .filter(([, value]) => value);
    const result = settingsSchema.safeParse(Object.fromEntries(given));
    if (result.success) return { ...result.data, demo };
    const faults = result.error.issues.map(
        ({ message, path }) => `${String(path[0])}: ${message}`,
    );
    throw new Error(faults.join("\n"));
}
