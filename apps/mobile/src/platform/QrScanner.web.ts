/** expo-camera would fetch its decoder from another site, so in a browser links are pasted instead. */
export const QrScanner = undefined;
