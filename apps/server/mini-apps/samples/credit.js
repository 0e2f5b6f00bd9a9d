import { button, choice, field, form, note, row, show } from "./page.js";
import { checkout, money } from "./shop.js";

const CARRIERS = ["Firefly Mobile", "Lotus Tel", "Northwave"];
const PACKS = [
    ["Small", "1 GB for 7 days", 2],
    ["Medium", "6 GB for 14 days", 8],
    ["Large", "20 GB for 30 days", 15],
];

function packs(entry) {
    const { carrier } = entry;
    const number = entry.number.replace(/[\s().-]/g, "");
    if (!/^\+?\d{7,15}$/.test(number))
        throw new Error("A phone number has 7 to 15 digits.");
    show(
        "Choose a pack",
        note(`Sample data. For ${number} on ${carrier}.`),
        ...PACKS.map(([name, about, price]) =>
            row(name, about, money(price), () =>
                checkout({
                    description: `${carrier}, ${about}`,
                    details: [
                        ["Number", number],
                        ["Carrier", carrier],
                        ["Pack", about],
                    ],
                    onBack: () => packs(entry),
                    price,
                }),
            ),
        ),
        button("Change number", () => start(entry)),
    );
}

function start({ carrier, number = "" } = {}) {
    show(
        "Buy mobile credit",
        note("Sample data. These carriers and packs are made up."),
        form(
            "See packs",
            packs,
            field("Phone number", "number", { type: "tel", value: number }),
            choice("Carrier", "carrier", CARRIERS, carrier),
        ),
    );
}

start();
