import type { Case } from "@ems/client";
import type { ReactElement } from "react";

import {
    Avatar,
    EmptyState,
    ListRow,
    OfflineBanner,
    Screen,
    Section,
    Tag,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { oneLine } from "../chats/preview";
import { isWaiting, useCases } from "./queries";

export function InboxScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const cases = useCases().sort((a, b) => lastAt(b) - lastAt(a));
    return (
        <Screen banner={<OfflineBanner />} title={t("business.inbox.title")}>
            {cases.length === 0 ? (
                <EmptyState
                    body={t("business.inbox.empty.body")}
                    icon="file-tray-outline"
                    title={t("business.inbox.empty.title")}
                />
            ) : (
                <Section>
                    {cases.map((item) => {
                        const { customerId, lines, name } = item;
                        const asked = lines
                            .filter(({ from }) => from === "customer")
                            .at(-1);
                        return (
                            <ListRow
                                highlighted={isWaiting(item)}
                                key={customerId}
                                leading={<Avatar id={customerId} name={name} />}
                                onPress={() => {
                                    stack.navigate("BusinessCase", {
                                        customerId,
                                    });
                                }}
                                subtitle={oneLine(asked?.text ?? "")}
                                title={name}
                                trailing={
                                    isWaiting(item) && (
                                        <Tag
                                            label={t("business.inbox.waiting")}
                                        />
                                    )
                                }
                            />
                        );
                    })}
                </Section>
            )}
        </Screen>
    );
}

function lastAt({ lines }: Case): number {
    return lines.at(-1)?.at ?? 0;
}
