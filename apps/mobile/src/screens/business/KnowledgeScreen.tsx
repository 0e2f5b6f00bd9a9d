import { type ReactElement, useState } from "react";

import {
    Banner,
    Button,
    EmptyState,
    ListRow,
    Loaded,
    OfflineBanner,
    Screen,
    SearchField,
    Section,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useSettled } from "../../lib/useSettled";
import { useStack } from "../../navigation/useStack";
import { useDocuments } from "./queries";

export function KnowledgeScreen(): ReactElement {
    const t = useT();
    const format = useFormat();
    const stack = useStack();
    const [typed, setTyped] = useState("");
    const query = useSettled(typed.trim().slice(0, 100));
    const hasAny = Boolean(useDocuments().data?.length);
    const empty = query ? "none" : "empty";
    return (
        <Screen
            banner={<OfflineBanner text={t("business.offline")} />}
            footer={
                <Button
                    label={t("business.knowledge.add")}
                    onPress={() => {
                        stack.navigate("BusinessDocument", {});
                    }}
                />
            }
            title={t("business.knowledge.title")}
        >
            <Banner
                boxed
                icon="server-outline"
                text={t("business.knowledge.kept")}
            />
            {(hasAny || typed !== "") && (
                <SearchField onChangeText={setTyped} value={typed} />
            )}
            <Loaded query={useDocuments(query)}>
                {(documents) =>
                    documents.length === 0 ? (
                        <EmptyState
                            body={t(`business.knowledge.${empty}.body`)}
                            icon={query ? "search" : "library-outline"}
                            title={t(`business.knowledge.${empty}.title`)}
                        />
                    ) : (
                        <Section>
                            {documents.map(
                                ({ bytes, id, title, updatedAt }) => (
                                    <ListRow
                                        key={id}
                                        onPress={() => {
                                            stack.navigate("BusinessDocument", {
                                                id,
                                            });
                                        }}
                                        subtitle={`${format.size(bytes)} · ${format.date(updatedAt)}`}
                                        title={title}
                                        titleIcon="document-text"
                                    />
                                ),
                            )}
                        </Section>
                    )
                }
            </Loaded>
        </Screen>
    );
}
