import { AddMembersScreen } from "./AddMembersScreen";
import { GroupInfoScreen } from "./GroupInfoScreen";
import { NewGroupScreen } from "./NewGroupScreen";

export const groupRoutes = {
    AddMembers: AddMembersScreen,
    GroupInfo: GroupInfoScreen,
    NewGroup: NewGroupScreen,
};
