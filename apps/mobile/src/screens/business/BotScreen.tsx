import type { ReactElement } from "react";

import { botSettingsSchema } from "@ems/client";

import { useMessenger } from "../../app/hooks";
import {
    EditorScreen,
    Field,
    Icon,
    Loaded,
    OfflineBanner,
    Screen,
} from "../../components";
import { useT } from "../../i18n";
import { useBot, useRefresh } from "./queries";

export function BotScreen(): ReactElement {
    const t = useT();
    const refresh = useRefresh();
    const { business } = useMessenger();
    const query = useBot();
    if (!query.data)
        return (
            <Screen title={t("business.bot.settings")}>
                <Loaded query={query}>{() => null}</Loaded>
            </Screen>
        );

    const { bot } = query.data;
    return (
        <EditorScreen
            banner={<OfflineBanner text={t("business.offline")} />}
            form={{
                defaultValues: bot ?? {
                    displayName: "",
                    enabled: true,
                    escalateKeyword: t("business.bot.defaultKeyword"),
                    greeting: t("business.bot.defaultGreeting"),
                    handle: "",
                },
                errorFields: { handle_taken: "handle" },
                onSubmit: (settings) =>
                    business.saveBot(settings).then(refresh),
                schema: botSettingsSchema,
            }}
            title={t(bot ? "business.bot.settings" : "business.bot.create")}
        >
            {({ control }) => (
                <>
                    <Field
                        control={control}
                        label={t("business.bot.name")}
                        name="displayName"
                    />
                    <Field
                        autoCapitalize="none"
                        autoComplete="off"
                        autoCorrect={false}
                        control={control}
                        help={t("business.bot.handleHelp")}
                        label={t("business.bot.handle")}
                        leading={<Icon name="at" size={16} tone="secondary" />}
                        name="handle"
                    />
                    <Field
                        control={control}
                        help={t("business.bot.greetingHelp")}
                        label={t("business.bot.greeting")}
                        multiline
                        name="greeting"
                    />
                    <Field
                        autoCapitalize="none"
                        control={control}
                        help={t("business.bot.keywordHelp")}
                        label={t("business.bot.keyword")}
                        name="escalateKeyword"
                    />
                </>
            )}
        </EditorScreen>
    );
}
