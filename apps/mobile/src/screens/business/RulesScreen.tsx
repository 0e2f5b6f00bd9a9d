import type { ReactElement } from "react";

import {
    Button,
    EmptyState,
    ListRow,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { oneLine } from "../chats/preview";
import { useRules } from "./queries";

export function RulesScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <Screen
            banner={<OfflineBanner text={t("business.offline")} />}
            footer={
                <Button
                    label={t("business.rules.add")}
                    onPress={() => {
                        stack.navigate("BusinessRule", {});
                    }}
                />
            }
            title={t("business.rules.title")}
        >
            <Loaded query={useRules()}>
                {(rules) =>
                    rules.length === 0 ? (
                        <EmptyState
                            body={t("business.rules.empty.body")}
                            icon="flash-outline"
                            title={t("business.rules.empty.title")}
                        />
                    ) : (
                        <Section note={t("business.rules.longest")}>
                            {rules.map((rule) => (
                                <ListRow
                                    key={rule.id}
                                    onPress={() => {
                                        stack.navigate("BusinessRule", {
                                            rule,
                                        });
                                    }}
                                    subtitle={oneLine(rule.reply)}
                                    title={rule.keyword}
                                />
                            ))}
                        </Section>
                    )
                }
            </Loaded>
        </Screen>
    );
}
