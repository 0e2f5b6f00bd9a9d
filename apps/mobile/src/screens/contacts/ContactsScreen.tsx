import type { ReactElement } from "react";

import { OfflineBanner, Screen } from "../../components";
import { useT } from "../../i18n";
import { AddByHandleRow, ContactList } from "./ContactList";
import { FindRows } from "./FindRows";

export function ContactsScreen(): ReactElement {
    const t = useT();
    return (
        <Screen
            banner={<OfflineBanner />}
            scroll={false}
            title={t("tabs.contacts")}
        >
            <ContactList>
                <AddByHandleRow />
                <FindRows />
            </ContactList>
        </Screen>
    );
}
