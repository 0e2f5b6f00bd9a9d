/** What people call the thing that recognises them. A browser offers only a passkey. */
export type Sensor =
    "biometrics" | "face" | "faceId" | "fingerprint" | "passkey" | "touchId";
