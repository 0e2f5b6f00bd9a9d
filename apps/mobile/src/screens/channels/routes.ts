import { ChannelInfoScreen } from "./ChannelInfoScreen";
import { ChannelPreviewScreen } from "./ChannelPreviewScreen";
import { ChannelReactionsScreen } from "./ChannelReactionsScreen";
import { ChannelScreen } from "./ChannelScreen";
import { ChannelSearchScreen } from "./ChannelSearchScreen";
import { NewChannelScreen } from "./NewChannelScreen";

export const channelRoutes = {
    Channel: ChannelScreen,
    ChannelInfo: ChannelInfoScreen,
    ChannelPreview: ChannelPreviewScreen,
    ChannelReactions: ChannelReactionsScreen,
    ChannelSearch: ChannelSearchScreen,
    NewChannel: NewChannelScreen,
};
