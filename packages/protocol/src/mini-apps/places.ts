const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** The server hears of a location only as a cell of this many to the degree: about 11 km. */
export const CELLS_PER_DEGREE = 10;

export interface Point {
    latitude: number;
    longitude: number;
}

/** Along the ground, by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
    const haversine = (degrees: number): number =>
        Math.sin((degrees * RADIANS) / 2) ** 2;
    const chord =
        haversine(to.latitude - from.latitude) +
        Math.cos(from.latitude * RADIANS) *
            Math.cos(to.latitude * RADIANS) *
            haversine(to.longitude - from.longitude);
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)));
}
