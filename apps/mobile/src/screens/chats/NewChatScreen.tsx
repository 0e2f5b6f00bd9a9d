import type { ReactElement } from "react";

import { Screen } from "../../components";
import { useT } from "../../i18n";
import { AssistantRow } from "../assistant/AssistantRow";
import { NewChannelRow } from "../channels/NewChannelRow";
import { AddByHandleRow, ContactList } from "../contacts/ContactList";
import { NewGroupRow } from "../groups/NewGroupRow";

export function NewChatScreen(): ReactElement {
    const t = useT();
    return (
        <Screen scroll={false} title={t("chats.new")}>
            <ContactList>
                <AddByHandleRow />
                <NewGroupRow />
                <NewChannelRow />
                <AssistantRow />
            </ContactList>
        </Screen>
    );
}
