import { LONGEST_MODEL_WAIT_MS, SECOND_MS } from "@ems/protocol";

/** The server gives up on its model first, and says so. This only catches a dead connection. */
export const MODEL_PATIENCE_MS = LONGEST_MODEL_WAIT_MS + 15 * SECOND_MS;
