import type { StaticScreenProps } from "@react-navigation/native";

import { parseContactCode } from "@ems/client";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    Banner,
    Button,
    Identity,
    Loaded,
    QrCode,
    Screen,
    Text,
    TextField,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useCopy } from "../../lib/useCopy";
import { QrScanner } from "../../platform/QrScanner";
import { space } from "../../theme";
import { useStartChat } from "../chats/useOpenChat";

/** Shows the user's own code and reads someone else's. `code` is one that came as a link. */
export function ContactCodeScreen({
    route,
}: StaticScreenProps<{ code?: string }>): ReactElement {
    const t = useT();
    const [code, setCode] = useState(route.params.code);
    const [isScanning, setScanning] = useState(false);
    const [isForeign, setForeign] = useState(false);
    const error = isForeign ? t("errors.contact_code_invalid") : undefined;

    function read(text: string): void {
        const isCode = parseContactCode(text) !== undefined;
        setForeign(!isCode && text.trim() !== "");
        if (isCode) setCode(text);
    }
    function startOver(): void {
        setCode(undefined);
        setScanning(false);
    }

    if (code !== undefined) return <Found code={code} onBack={startOver} />;
    if (QrScanner && isScanning) {
        return (
            <Screen
                banner={
                    <Banner
                        danger={isForeign}
                        icon="qr-code-outline"
                        text={error ?? t("contacts.qr.aim")}
                    />
                }
                onBack={startOver}
                scroll={false}
                title={t("contacts.qr.scan")}
            >
                <QrScanner onRead={read} />
            </Screen>
        );
    }
    return (
        <Screen
            footer={
                QrScanner && (
                    <Button
                        icon="scan-outline"
                        label={t("contacts.qr.scan")}
                        onPress={() => {
                            setScanning(true);
                        }}
                    />
                )
            }
            title={t("contacts.qr.title")}
        >
            <OwnCode />
            <TextField
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                error={error}
                help={t("contacts.qr.paste.help")}
                label={t("contacts.qr.paste.label")}
                onChangeText={read}
                placeholder={t("contacts.qr.paste.placeholder")}
            />
        </Screen>
    );
}

function Found({
    code,
    onBack,
}: {
    code: string;
    onBack: () => void;
}): ReactElement {
    const t = useT();
    const { contacts, finder } = useMessenger();
    const { ofPerson } = useAvatars();
    const startChat = useStartChat();
    const query = useQuery({
        gcTime: 0,
        queryFn: () => finder.byCode(code),
        queryKey: ["contact-code", code],
        retry: false,
    });
    const add = useAction(async () => {
        if (!query.data) return;
        await contacts.add(query.data);
        startChat.run(query.data.id);
    });
    return (
        <Screen
            footer={
                query.data && (
                    <Button
                        busy={add.pending || startChat.pending}
                        label={t("contacts.addAndMessage")}
                        onPress={add.run}
                    />
                )
            }
            onBack={onBack}
            title={t("contacts.qr.title")}
        >
            <Loaded query={query}>
                {(person) => (
                    <>
                        <Identity
                            {...ofPerson(person)}
                            detail={`@${person.handle}`}
                        />
                        <Banner
                            boxed
                            icon="shield-checkmark-outline"
                            text={t("contacts.qr.checked")}
                        />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

function OwnCode(): ReactElement {
    const t = useT();
    const copy = useCopy();
    const code = useMessenger().finder.ownCode();
    const { handle } = useOwnAccount();
    return (
        <View style={styles.own}>
            <QrCode label={t("contacts.qr.own")} value={code} />
            <Text centered variant="subtitle">{`@${handle ?? ""}`}</Text>
            <Text centered tone="secondary">
                {t("contacts.qr.show")}
            </Text>
            <Button
                icon="copy-outline"
                label={t("contacts.qr.copy")}
                onPress={() => {
                    copy(code);
                }}
                variant="outline"
            />
        </View>
    );
}

const styles = StyleSheet.create({ own: { gap: space.md } });
