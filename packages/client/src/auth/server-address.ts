import { normalizeTyped } from "@ems/protocol";
import { z } from "zod";

/** A typed host or address, as an origin. HTTPS unless it says otherwise. */
export const serverAddressSchema = z
    .string()
    .overwrite((typed) => {
        const address = normalizeTyped(typed).toLowerCase().replace(/\/+$/, "");
        return address.includes("://") ? address : `https://${address}`;
    })
    .max(300, "server_invalid")
    .regex(
        /^https?:\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?$/,
        "server_invalid",
    );
