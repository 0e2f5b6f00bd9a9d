import { AdminLogScreen } from "./AdminLogScreen";
import { AdminRightsScreen } from "./AdminRightsScreen";
import { AdminsScreen } from "./AdminsScreen";
import { ChooseMemberScreen } from "./ChooseMemberScreen";
import { EditConversationScreen } from "./EditConversationScreen";
import { InviteLinksScreen } from "./InviteLinksScreen";
import { JoinRequestsScreen } from "./JoinRequestsScreen";
import { MembersScreen } from "./MembersScreen";
import { NewInviteScreen } from "./NewInviteScreen";

export const charterRoutes = {
    AdminLog: AdminLogScreen,
    AdminRights: AdminRightsScreen,
    Admins: AdminsScreen,
    ChooseMember: ChooseMemberScreen,
    EditConversation: EditConversationScreen,
    InviteLinks: InviteLinksScreen,
    JoinRequests: JoinRequestsScreen,
    Members: MembersScreen,
    NewInvite: NewInviteScreen,
};
