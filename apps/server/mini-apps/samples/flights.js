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
import { checkout, madeUp, money } from "./shop.js";
import { t } from "./words.js";

const CITIES = [
    "bangkok",
    "hanoi",
    "kualaLumpur",
    "phnomPenh",
    "seoul",
    "tokyo",
];
const DEPARTURES = [
    ["Heron Air", "06:40"],
    ["Monsoon Airways", "12:15"],
    ["Paper Kite", "19:50"],
];

function results(trip) {
    const { date, from, to } = trip;
    if (from === to) throw new Error(t("sameCity"));
    const route = `${t(from)} → ${t(to)}`;
    show(
        route,
        facts([[t("date"), dayText(date)]]),
        ...DEPARTURES.map(([airline, time]) => {
            const flight = `${airline} ${madeUp(airline + from + to, 100, 999)}`;
            const price = madeUp(date + flight, 60, 240);
            return row(time, `${flight} · ${t("direct")}`, money(price), () =>
                checkout({
                    description: `${flight} · ${route}`,
                    details: [
                        [t("flight"), flight],
                        [t("from"), t(from)],
                        [t("to"), t(to)],
                        [t("date"), `${dayText(date)} · ${time}`],
                    ],
                    onBack: () => results(trip),
                    price,
                    whose: t("passenger"),
                }),
            );
        }),
        button(t("back"), () => search(trip)),
        note(t("sample")),
    );
}

function search({ date, from, to = "tokyo" } = {}) {
    show(
        t("findFlight"),
        form(
            t("search"),
            results,
            choice(t("from"), "from", CITIES, from, t),
            choice(t("to"), "to", CITIES, to, t),
            day(t("date"), "date", date),
        ),
        note(t("sample")),
    );
}

search();
