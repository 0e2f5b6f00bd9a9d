import type { Conversation } from "@ems/client";

import { useMessenger } from "../../app/hooks";
import { type Action, useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";

/** Opens a conversation on the screen for its type, at a given message if there is one. */
export function useOpenChat(): (
    chat: Pick<Conversation, "id" | "type">,
    messageId?: string,
) => void {
    const stack = useStack();
    return (chat, messageId) => {
        if (chat.type === "assistant")
            stack.navigate("Assistant", { messageId });
        else if (chat.type === "channel")
            stack.navigate("Channel", {
                channelId: chat.id,
                postId: messageId,
            });
        else stack.navigate("Conversation", { chatId: chat.id, messageId });
    };
}

/** Opens the chat with a person, new or not, so that going back leads to Chats. */
export function useStartChat(): Action<[userId: string]> {
    const stack = useStack();
    const { chats } = useMessenger();
    return useAction(async (userId: string) => {
        await chats.open(userId);
        stack.popTo("Tabs", { screen: "Chats" });
        stack.navigate("Conversation", { chatId: userId });
    });
}
