import type { Profile } from "@ems/client";
import type { ReactElement } from "react";

import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { SwitchRow } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

/** A switch that keeps a person in the user's contacts. */
export function ContactRow({ person }: { person: Profile }): ReactElement {
    const t = useT();
    const { contacts } = useMessenger();
    const isContact = useStore(contacts.state, (state) =>
        state.contacts.some(({ id }) => id === person.id),
    );
    const keep = useAction((wanted: boolean) =>
        wanted ? contacts.add(person) : contacts.remove(person.id),
    );
    return (
        <SwitchRow
            icon="person-outline"
            label={t("contacts.keep")}
            onChange={keep.run}
            value={isContact}
        />
    );
}
