import { modelName, osName } from "expo-device";

/** The model, never the name that its owner gave it: the server stores this. */
export const deviceName = modelName ?? osName ?? "Phone";
