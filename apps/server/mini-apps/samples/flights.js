import { button, choice, day, dayText, form, note, row, show } from "./page.js";
import { checkout, madeUp, money } from "./shop.js";

const CITIES = [
    "Bangkok",
    "Hanoi",
    "Kuala Lumpur",
    "Phnom Penh",
    "Seoul",
    "Tokyo",
];
const DEPARTURES = [
    ["Heron Air", "06:40"],
    ["Monsoon Airways", "12:15"],
    ["Paper Kite", "19:50"],
];

function results(trip) {
    const { date, from, to } = trip;
    if (from === to) throw new Error("Choose two different cities.");
    const route = `${from} to ${to}`;
    show(
        route,
        note(`Sample data. One way, on ${dayText(date)}.`),
        ...DEPARTURES.map(([airline, time]) => {
            const flight = `${airline} ${madeUp(airline + route, 100, 999)}`;
            const price = madeUp(date + flight, 60, 240);
            return row(time, `${flight}, direct`, money(price), () =>
                checkout({
                    description: `${flight}, ${route}`,
                    details: [
                        ["Flight", flight],
                        ["Route", route],
                        ["Leaves", `${dayText(date)}, ${time}`],
                    ],
                    onBack: () => results(trip),
                    price,
                    whose: "Passenger",
                }),
            );
        }),
        button("Change search", () => search(trip)),
    );
}

function search({ date, from, to = "Tokyo" } = {}) {
    show(
        "Find a flight",
        note("Sample data. These airlines and fares are made up."),
        form(
            "Search",
            results,
            choice("From", "from", CITIES, from),
            choice("To", "to", CITIES, to),
            day("Date", "date", date),
        ),
    );
}

search();
