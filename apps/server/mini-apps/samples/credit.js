import { button, choice, facts, field, form, note, row, show } from "./page.js";
import { checkout, money } from "./shop.js";
import { language, t } from "./words.js";

const CARRIERS = ["Firefly Mobile", "Lotus Tel", "Northwave"];
/** Gigabytes, days and price. */
const PACKS = [
    [1, 7, 2],
    [6, 14, 8],
    [20, 30, 15],
];

function measure(amount, unit) {
    return amount.toLocaleString(language, { style: "unit", unit });
}

function packs(entry) {
    const { carrier } = entry;
    const number = entry.number.replace(/[\s().-]/g, "");
    if (!/^\+?\d{7,15}$/.test(number)) throw new Error(t("badPhone"));
    const line = [
        [t("phone"), number],
        [t("carrier"), carrier],
    ];
    show(
        t("choosePack"),
        facts(line),
        ...PACKS.map(([gigabytes, days, price]) => {
            const terms = [
                measure(gigabytes, "gigabyte"),
                measure(days, "day"),
            ];
            const pack = terms.join(" · ");
            return row(...terms, money(price), () =>
                checkout({
                    description: `${carrier} · ${pack}`,
                    details: [...line, [t("pack"), pack]],
                    onBack: () => packs(entry),
                    price,
                }),
            );
        }),
        button(t("back"), () => start(entry)),
        note(t("sample")),
    );
}

function start({ carrier, number = "" } = {}) {
    show(
        t("buyCredit"),
        form(
            t("seePacks"),
            packs,
            field(t("phone"), "number", { type: "tel", value: number }),
            choice(t("carrier"), "carrier", CARRIERS, carrier),
        ),
        note(t("sample")),
    );
}

start();
