/** The id of its conversation, which no other can have, and of its author there. */
export const ASSISTANT_ID = "assistant";
