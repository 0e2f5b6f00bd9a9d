import { handleSchema, type Profile } from "@ems/client";
import { type ReactElement, useState } from "react";
import { z } from "zod";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    Avatar,
    Button,
    Field,
    Icon,
    IconButton,
    ListRow,
    OfflineBanner,
    Screen,
} from "../../components";
import { errorCode, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { useStack } from "../../navigation/useStack";
import { useStartChat } from "../chats/useOpenChat";

const schema = z.object({ handle: handleSchema });

export function AddContactScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { contacts } = useMessenger();
    const ownHandle = useOwnAccount().handle ?? "";
    const { ofPerson } = useAvatars();
    const startChat = useStartChat();
    const [found, setFound] = useState<"nobody" | Profile>();
    const person = found === "nobody" ? undefined : found;

    const form = useSchemaForm({
        defaultValues: { handle: "" },
        errorFields: { own_handle: "handle" },
        async onSubmit({ handle }) {
            try {
                setFound(await contacts.findByHandle(handle));
            } catch (error) {
                if (errorCode(error) !== "not_found") throw error;
                setFound("nobody");
            }
        },
        schema,
    });
    const add = useAction(async () => {
        if (!person) return;
        await contacts.add(person);
        startChat.run(person.id);
    });
    const next = person ? add.run : form.submit;

    return (
        <Screen
            actions={
                <IconButton
                    icon="qr-code-outline"
                    label={t("contacts.qr.title")}
                    onPress={() => {
                        stack.navigate("ContactCode", {});
                    }}
                />
            }
            banner={<OfflineBanner text={t("errors.offline")} />}
            footer={
                <Button
                    busy={form.pending || add.pending || startChat.pending}
                    label={t(
                        person ? "contacts.addAndMessage" : "contacts.find",
                    )}
                    onPress={next}
                />
            }
            title={t("contacts.addByHandle")}
        >
            <Field
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                control={form.control}
                enterKeyHint="search"
                error={found === "nobody" ? t("contacts.nobody") : undefined}
                help={t("contacts.handle.help", { handle: ownHandle })}
                label={t("contacts.handle.label")}
                name="handle"
                onChangeText={() => {
                    setFound(undefined);
                }}
                onSubmitEditing={() => {
                    next();
                }}
                placeholder={t("contacts.handle.placeholder")}
            />
            {person && (
                <ListRow
                    leading={<Avatar {...ofPerson(person)} />}
                    subtitle={`@${person.handle}`}
                    title={person.displayName}
                    trailing={<Icon name="checkmark" tone="success" />}
                />
            )}
        </Screen>
    );
}
