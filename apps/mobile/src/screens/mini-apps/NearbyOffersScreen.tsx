import type { NearbyOffer } from "@ems/client";

import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Avatar,
    Button,
    EmptyState,
    ListRow,
    OfflineBanner,
    Screen,
    Section,
    Text,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { roughLocation } from "../../platform/location";

/** Nothing is asked of the phone until the button is pressed, and nothing is kept afterwards. */
export function NearbyOffersScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { miniApps } = useMessenger();
    const [found, setFound] = useState<
        "ask" | "none" | "refused" | "unknown" | NearbyOffer[]
    >("ask");

    const search = useAction(async () => {
        const here = await roughLocation();
        const result =
            typeof here === "string" ? here : await miniApps.nearbyOffers(here);
        setFound(result.length > 0 ? result : "none");
    });

    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            footer={
                <Button
                    busy={search.pending}
                    label={t("miniApps.nearby.action")}
                    onPress={search.run}
                />
            }
            title={t("miniApps.nearby.title")}
        >
            {typeof found === "string" ? (
                <EmptyState
                    body={t(`miniApps.nearby.${found}.body`)}
                    icon="location-outline"
                    title={t(`miniApps.nearby.${found}.title`)}
                />
            ) : (
                <Section>
                    {found.map((offer) => (
                        <ListRow
                            key={`${offer.miniAppId} ${offer.id}`}
                            leading={
                                <Avatar
                                    id={offer.miniAppId}
                                    name={offer.miniAppName}
                                />
                            }
                            onPress={() => {
                                stack.navigate("MiniApp", {
                                    miniAppId: offer.miniAppId,
                                });
                            }}
                            subtitle={`${offer.miniAppName} · ${offer.place}`}
                            title={offer.title}
                            trailing={
                                <Text variant="detail">
                                    {t("miniApps.nearby.km", {
                                        km: Math.max(1, Math.round(offer.km)),
                                    })}
                                </Text>
                            }
                        />
                    ))}
                </Section>
            )}
        </Screen>
    );
}
