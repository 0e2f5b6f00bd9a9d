import { normalizeTyped, offerSchema } from "@ems/client";
import { z } from "zod";

/** As maps copy it, "11.556, 104.928", or with decimal commas: "11,556 104,928". */
const POSITION =
    /^(-?\d+(?:\.\d+)?)\s*(?:[,;]\s*|\s)(-?\d+(?:\.\d+)?)$|^(-?\d+(?:,\d+)?)(?:\s*;\s*|,?\s+)(-?\d+(?:,\d+)?)$/;
/** "11,55" is as likely one number as two. */
const ONE_NUMBER = /^-?\d+,\d+$/;

const { latitude, longitude, place, radiusKm, title } = offerSchema.shape;

export const offerFormSchema = z.object({
    place,
    position: z
        .string()
        .transform(readPosition)
        .refine(
            (point) =>
                z.object({ latitude, longitude }).safeParse(point).success,
            "position_invalid",
        ),
    radiusKm: z
        .string()
        .overwrite(normalizeTyped)
        .transform((text) => (/^\d+$/.test(text) ? Number(text) : 0))
        .refine((km) => radiusKm.safeParse(km).success, "radius_invalid"),
    title,
});

function readPosition(typed: string): { latitude: number; longitude: number } {
    const text = normalizeTyped(typed).replaceAll("−", "-");
    const match = ONE_NUMBER.test(text) ? null : POSITION.exec(text);
    const degrees = (part = "NaN"): number => Number(part.replace(",", "."));
    return {
        latitude: degrees(match?.[1] ?? match?.[3]),
        longitude: degrees(match?.[2] ?? match?.[4]),
    };
}
