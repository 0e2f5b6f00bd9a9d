import { button, choice, day, dayText, form, note, row, show } from "./page.js";
import { checkout, money } from "./shop.js";

/** Name, what it is like, and the price of a night. */
const HOTELS = {
    Bangkok: [
        ["Canal Bunkhouse", "Shared room by the pier", 9],
        ["Lantern Court", "Double room with breakfast", 42],
        ["Skygarden Suites", "Suite with a rooftop pool", 118],
    ],
    Hanoi: [
        ["Old Gate Hostel", "Shared room in the old quarter", 8],
        ["Lotus Lake Inn", "Double room with a balcony", 36],
        ["Silk Street Grand", "Suite with a spa", 95],
    ],
    "Phnom Penh": [
        ["Riverside Bunks", "Shared room by the night market", 7],
        ["Frangipani House", "Double room with a garden", 31],
        ["Four Rivers Tower", "Suite with a river view", 104],
    ],
    Tokyo: [
        ["Capsule Eleven", "Capsule by the station", 24],
        ["Paper Crane Inn", "Tatami room with a bath", 88],
        ["Harbour Light", "Corner room, 30th floor", 210],
    ],
};

function results(stay) {
    const { city, date, nights } = stay;
    const length = `${nights} ${nights === "1" ? "night" : "nights"}`;
    show(
        `Hotels in ${city}`,
        note(`Sample data. ${length} from ${dayText(date)}.`),
        ...HOTELS[city].map(([name, about, rate]) =>
            row(name, about, money(rate * nights), () =>
                checkout({
                    description: `${name}, ${length}`,
                    details: [
                        ["Hotel", `${name}, ${city}`],
                        ["Check-in", dayText(date)],
                        ["Stay", length],
                    ],
                    onBack: () => results(stay),
                    price: rate * nights,
                    whose: "Guest",
                }),
            ),
        ),
        button("Change search", () => search(stay)),
    );
}

function search({ city, date, nights } = {}) {
    show(
        "Find a hotel",
        note("Sample data. These hotels and prices are made up."),
        form(
            "Search",
            results,
            choice("City", "city", Object.keys(HOTELS), city),
            day("Check-in", "date", date),
            choice(
                "Nights",
                "nights",
                ["1", "2", "3", "4", "5", "6", "7"],
                nights,
            ),
        ),
    );
}

search();
