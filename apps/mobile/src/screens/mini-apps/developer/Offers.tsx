import type { Offer, Registration } from "@ems/client";

import { type ReactElement, useState } from "react";

import { useMessenger } from "../../../app/hooks";
import {
    Button,
    Field,
    IconButton,
    ListRow,
    Section,
    SettingsRow,
    Sheet,
    useConfirm,
} from "../../../components";
import { useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { useSchemaForm } from "../../../lib/useSchemaForm";
import { offerFormSchema } from "./offer-form";

interface Props {
    app: Registration;
    onChanged: () => Promise<unknown>;
}

export function Offers({ app, onChanged }: Props): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const { developer } = useMessenger();
    const [isAdding, setAdding] = useState(false);
    // Held here, so that closing the sheet loses nothing that was typed.
    const form = useSchemaForm({
        defaultValues: { place: "", position: "", radiusKm: "5", title: "" },
        async onSubmit({ position, ...rest }) {
            await developer.addOffer({
                ...rest,
                ...position,
                miniAppId: app.id,
            });
            await onChanged();
            setAdding(false);
            form.reset();
        },
        schema: offerFormSchema,
    });
    const { control } = form;

    const remove = useAction(async (offer: Offer) => {
        const sure = await confirm({
            action: t("common.remove"),
            body: t("miniApps.offers.removeBody"),
            danger: true,
            title: t("miniApps.offers.remove", { title: offer.title }),
        });
        if (!sure) return;
        await developer.removeOffer(offer);
        await onChanged();
    });

    return (
        <Section label={t("miniApps.offers.label")}>
            {app.offers.map((offer) => (
                <ListRow
                    action={
                        <IconButton
                            icon="trash-outline"
                            label={t("miniApps.offers.remove", {
                                title: offer.title,
                            })}
                            onPress={() => {
                                remove.run(offer);
                            }}
                            tone="secondary"
                        />
                    }
                    key={offer.id}
                    subtitle={`${offer.place} · ${t("miniApps.nearby.km", { km: offer.radiusKm })}`}
                    title={offer.title}
                />
            ))}
            <SettingsRow
                help={t("miniApps.offers.help")}
                icon="location-outline"
                label={t("miniApps.offers.add")}
                onPress={() => {
                    setAdding(true);
                }}
            />
            {isAdding && (
                <Sheet
                    onClose={() => {
                        setAdding(false);
                    }}
                    title={t("miniApps.offers.add")}
                >
                    <Field
                        control={control}
                        label={t("miniApps.offers.title")}
                        name="title"
                    />
                    <Field
                        control={control}
                        label={t("miniApps.offers.place")}
                        name="place"
                    />
                    <Field
                        autoCorrect={false}
                        control={control}
                        help={t("miniApps.offers.position.help")}
                        label={t("miniApps.offers.position.label")}
                        name="position"
                    />
                    <Field
                        control={control}
                        inputMode="numeric"
                        label={t("miniApps.offers.radius")}
                        name="radiusKm"
                    />
                    <Button
                        busy={form.pending}
                        label={t("miniApps.offers.save")}
                        onPress={form.submit}
                    />
                </Sheet>
            )}
        </Section>
    );
}
