import { z } from "zod";

import type { Route } from "../routes.ts";

import { nameSchema } from "../typed-input.ts";
import { base64Of, idSchema, signatureSchema, timeSchema } from "../values.ts";
import { currencySchema } from "./amounts.ts";
import { walletPinSchema } from "./pin.ts";

const amountSchema = z.int().min(1).max(1e12);
const statusSchema = z.enum(["failed", "pending", "succeeded"]);
const byPaymentId = z.object({ paymentId: idSchema });

/** What a mini-app asks to be paid. One person can pay one order only once. */
export const orderSchema = z.object({
    amountMinor: amountSchema,
    currency: currencySchema.shape.code,
    description: nameSchema(120),
    orderId: z.string().regex(/^[\w.:-]{1,64}$/, "Not an order id"),
});

export type Order = z.infer<typeof orderSchema>;

const txnSchema = z.object({
    /** Negative when it leaves this wallet. */
    amountMinor: z.int(),
    createdAt: timeSchema,
    description: z.string(),
    failure: z.enum(["cancelled", "expired", "insufficient_funds"]).nullable(),
    id: idSchema,
    isRefunded: z.boolean(),
    kind: z.enum(["payment", "refund", "topup"]),
    miniAppId: idSchema.nullable(),
    miniAppName: z.string(),
    status: statusSchema,
});

export type WalletTxn = z.infer<typeof txnSchema>;

const walletSchema = z.object({
    balanceMinor: z.int().min(0),
    currency: currencySchema,
    hasPin: z.boolean(),
    /** From then on, a new PIN can be chosen without the old one. */
    pinReset: z.object({ at: timeSchema, isDue: z.boolean() }).nullable(),
    /** `local` charges no card, and so makes test money. */
    topUp: z.enum(["local", "off"]),
});

export type WalletSummary = z.infer<typeof walletSchema>;

export const walletRoutes = {
    cancelPayment: {
        access: "owner",
        input: byPaymentId,
        method: "DELETE",
        output: txnSchema,
        path: "/wallet/payments/:paymentId",
        summary: "Give up a payment, if it is still pending",
    },
    confirmPayment: {
        access: "owner",
        input: byPaymentId.extend({ pin: walletPinSchema }),
        method: "POST",
        output: txnSchema,
        path: "/wallet/payments/:paymentId/confirmation",
        summary: "Pay, with the wallet PIN. A short balance is a 402",
    },
    currency: {
        access: "anyone",
        input: z.object({}),
        method: "GET",
        output: currencySchema,
        path: "/wallet/currency",
        summary: "The one currency of this server",
    },
    history: {
        access: "owner",
        input: z.object({
            before: z
                .string()
                .regex(/^\d{1,15}\.[\w-]{22}$/, "Not a cursor")
                .optional(),
        }),
        method: "GET",
        output: z.object({
            next: z.string().nullable(),
            txns: z.array(txnSchema),
        }),
        path: "/wallet/transactions",
        summary: "Your transactions, newest first. Pass `next` as `before`",
    },
    openPayment: {
        access: "owner",
        input: orderSchema.extend({ id: idSchema, miniAppId: idSchema }),
        method: "POST",
        output: txnSchema,
        path: "/wallet/payments",
        summary:
            "Begin a payment, which is pending for 15 minutes. A short balance is a 402",
    },
    refund: {
        access: "owner",
        input: byPaymentId.extend({ pin: walletPinSchema }),
        method: "POST",
        output: txnSchema,
        path: "/wallet/payments/:paymentId/refund",
        summary: "Give back the whole of a payment to your mini-app",
    },
    resetPin: {
        access: "owner",
        input: z.object({}),
        method: "POST",
        output: z.object({}),
        path: "/wallet/pin/reset",
        summary:
            "Allow a new PIN in 24 hours. Entering the old one calls it off",
    },
    setPin: {
        access: "owner",
        input: z.object({
            currentPin: walletPinSchema.optional(),
            id: idSchema,
            pin: walletPinSchema,
            signature: base64Of(signatureSchema),
        }),
        method: "PUT",
        output: z.object({}),
        path: "/wallet/pin",
        summary: "Choose or change the PIN. The account key signs for it",
    },
    topUp: {
        access: "owner",
        input: z.object({ amountMinor: amountSchema, id: idSchema }),
        method: "POST",
        output: txnSchema,
        path: "/wallet/topup",
        summary: "Add 1 to 1,000 by card. The same id adds it only once",
    },
    verifyPayment: {
        access: "anyone",
        input: byPaymentId.extend({ miniAppId: idSchema }),
        method: "GET",
        output: z.object({
            amountMinor: amountSchema,
            currency: z.string(),
            orderId: z.string().nullable(),
            status: z.enum([...statusSchema.options, "refunded"]),
        }),
        path: "/mini-apps/:miniAppId/payments/:paymentId",
        summary: "For a mini-app's backend: check a payment. It names no payer",
    },
    wallet: {
        access: "owner",
        input: z.object({}),
        method: "GET",
        output: walletSchema,
        path: "/wallet",
        summary: "Your balance",
    },
} as const satisfies Record<string, Route>;
