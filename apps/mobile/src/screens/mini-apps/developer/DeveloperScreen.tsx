import type { ReactElement } from "react";

import {
    Avatar,
    Button,
    EmptyState,
    ListRow,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    Tag,
} from "../../../components";
import { useT } from "../../../i18n";
import { useStack } from "../../../navigation/useStack";
import { STATUS_TONES, useRegistrations } from "./queries";

export function DeveloperScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            footer={
                <Button
                    label={t("miniApps.developer.register")}
                    onPress={() => {
                        stack.navigate("Registration", {});
                    }}
                />
            }
            title={t("miniApps.developer.title")}
        >
            <Loaded query={useRegistrations()}>
                {(all) =>
                    all.length === 0 ? (
                        <EmptyState
                            body={t("miniApps.developer.empty.body")}
                            icon="code-slash-outline"
                            title={t("miniApps.developer.empty.title")}
                        />
                    ) : (
                        <Section label={t("miniApps.developer.yours")}>
                            {all.map(({ id, name, reason, status, url }) => (
                                <ListRow
                                    key={id}
                                    leading={<Avatar id={id} name={name} />}
                                    onPress={() => {
                                        stack.navigate("Registration", {
                                            miniAppId: id,
                                        });
                                    }}
                                    subtitle={reason ?? url}
                                    title={name}
                                    trailing={
                                        <Tag
                                            label={t(
                                                `miniApps.status.${status}.label`,
                                            )}
                                            tone={STATUS_TONES[status]}
                                        />
                                    }
                                />
                            ))}
                        </Section>
                    )
                }
            </Loaded>
        </Screen>
    );
}
