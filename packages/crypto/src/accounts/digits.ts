/** `count` decimal digits from uniform bytes. Five bytes for up to six digits leave no useful bias. */
export function toDigits(bytes: Uint8Array, count: number): string {
    const value = bytes.reduce((sum, byte) => sum * 256 + byte, 0);
    return String(value % 10 ** count).padStart(count, "0");
}
