import { ChatInfoScreen } from "./ChatInfoScreen";
import { ConversationScreen } from "./ConversationScreen";
import { NewChatScreen } from "./NewChatScreen";
import { SafetyNumberScreen } from "./SafetyNumberScreen";

export const chatRoutes = {
    ChatInfo: ChatInfoScreen,
    Conversation: ConversationScreen,
    NewChat: NewChatScreen,
    SafetyNumber: SafetyNumberScreen,
};
