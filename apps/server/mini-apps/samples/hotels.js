import {
    button,
    choice,
    day,
    dayText,
    facts,
    form,
    note,
    row,
    show,
} from "./page.js";
import { checkout, money } from "./shop.js";
import { t } from "./words.js";

/** In each city, a hotel for each kind of room, with the price of a night. */
const ROOMS = ["sharedRoom", "doubleRoom", "suite"];
const HOTELS = {
    bangkok: [
        ["Canal Bunkhouse", 9],
        ["Lantern Court", 42],
        ["Skygarden Suites", 118],
    ],
    hanoi: [
        ["Old Gate Hostel", 8],
        ["Lotus Lake Inn", 36],
        ["Silk Street Grand", 95],
    ],
    phnomPenh: [
        ["Riverside Bunks", 7],
        ["Frangipani House", 31],
        ["Four Rivers Tower", 104],
    ],
    tokyo: [
        ["Bunk Eleven", 24],
        ["Paper Crane Inn", 88],
        ["Harbour Light", 210],
    ],
};

function results(stay) {
    const { city, date, nights } = stay;
    const dates = [
        [t("checkIn"), dayText(date)],
        [t("nights"), nights],
    ];
    show(
        t(city),
        facts(dates),
        ...HOTELS[city].map(([name, rate], index) =>
            row(name, t(ROOMS[index]), money(rate * nights), () =>
                checkout({
                    description: `${name} · ${dayText(date)}`,
                    details: [
                        [t("hotel"), name],
                        [t("city"), t(city)],
                        ...dates,
                    ],
                    onBack: () => results(stay),
                    price: rate * nights,
                    whose: t("guest"),
                }),
            ),
        ),
        button(t("back"), () => search(stay)),
        note(t("sample")),
    );
}

function search({ city, date, nights } = {}) {
    show(
        t("findHotel"),
        form(
            t("search"),
            results,
            choice(t("city"), "city", Object.keys(HOTELS), city, t),
            day(t("checkIn"), "date", date),
            choice(t("nights"), "nights", [..."1234567"], nights),
        ),
        note(t("sample")),
    );
}

search();
