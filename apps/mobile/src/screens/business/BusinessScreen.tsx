import type { Bot } from "@ems/client";
import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Banner,
    Button,
    Hero,
    Identity,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
    SwitchRow,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { useStartChat } from "../chats/useOpenChat";
import {
    isWaiting,
    useBot,
    useCases,
    useDocuments,
    useRefresh,
    useRules,
} from "./queries";

export function BusinessScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const query = useBot();
    return (
        <Screen
            banner={<OfflineBanner text={t("business.offline")} />}
            footer={
                query.data &&
                !query.data.bot && (
                    <Button
                        disabled={!query.data.available}
                        label={t("business.bot.create")}
                        onPress={() => {
                            stack.navigate("BusinessBot");
                        }}
                    />
                )
            }
            title={t("business.title")}
        >
            <Loaded query={query}>
                {({ available, bot }) => (
                    <>
                        {!available && (
                            <Banner
                                boxed
                                danger
                                icon="alert-circle-outline"
                                text={t("errors.bots_off")}
                            />
                        )}
                        {bot ? (
                            <BotSection bot={bot} />
                        ) : (
                            <Hero
                                body={t("business.bot.about")}
                                icon="storefront-outline"
                                modest
                                title={t("business.bot.section")}
                            />
                        )}
                        <Answers />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

function Answers(): ReactElement {
    const t = useT();
    const format = useFormat();
    const stack = useStack();
    const rules = useRules().data;
    const documents = useDocuments().data;
    return (
        <Section label={t("business.answers")} note={t("business.order")}>
            <SettingsRow
                badge={useCases().filter(isWaiting).length}
                help={t("business.inbox.help")}
                icon="file-tray-outline"
                label={t("business.inbox.title")}
                onPress={() => {
                    stack.navigate("BusinessInbox");
                }}
            />
            <SettingsRow
                help={t("business.rules.help")}
                icon="flash-outline"
                label={t("business.rules.title")}
                onPress={() => {
                    stack.navigate("BusinessRules");
                }}
                value={rules && format.count(rules.length)}
            />
            <SettingsRow
                help={t("business.knowledge.help")}
                icon="library-outline"
                label={t("business.knowledge.title")}
                onPress={() => {
                    stack.navigate("BusinessKnowledge");
                }}
                value={documents && format.count(documents.length)}
            />
        </Section>
    );
}

function BotSection({ bot }: { bot: Bot }): ReactElement {
    const t = useT();
    const stack = useStack();
    const refresh = useRefresh();
    const startChat = useStartChat();
    const { business } = useMessenger();
    const toggle = useAction((enabled: boolean) =>
        business.saveBot({ ...bot, enabled }).then(refresh),
    );
    return (
        <>
            <Identity
                detail={`@${bot.handle}`}
                id={bot.id}
                name={bot.displayName}
            />
            <Section label={t("business.bot.section")}>
                <SwitchRow
                    icon="power-outline"
                    label={t("business.bot.enabled")}
                    onChange={toggle.run}
                    value={bot.enabled}
                />
                <SettingsRow
                    help={t("business.bot.settingsHelp")}
                    icon="options-outline"
                    label={t("business.bot.settings")}
                    onPress={() => {
                        stack.navigate("BusinessBot");
                    }}
                />
                <SettingsRow
                    icon="chatbubble-outline"
                    label={t("business.bot.try")}
                    onPress={() => {
                        startChat.run(bot.id);
                    }}
                />
            </Section>
        </>
    );
}
