import { choice, facts, field, form, note, row, show } from "./page.js";
import { money } from "./shop.js";

const PRICES = { Bitcoin: 60_000, Ether: 3000, Litecoin: 80, Solana: 150 };

function readQuantity(text) {
    if (/^[1-9]\d{0,2},\d{3}$/.test(text))
        throw new Error(
            "That comma could mean thousands. Write it like 1000 or 1.5.",
        );
    if (!/^(?=.*\d)\d{0,9}([.,]\d{0,8})?$/.test(text))
        throw new Error("Enter a quantity, like 0.25.");
    return Number(text.replace(",", "."));
}

function view(holdings, status = "") {
    const held = Object.entries(holdings).filter(
        ([, quantity]) => quantity > 0,
    );
    const worth = ([coin, quantity]) => PRICES[coin] * quantity;
    const total = held.reduce((sum, each) => sum + worth(each), 0);
    const digits = (quantity) =>
        quantity.toLocaleString("en", {
            maximumFractionDigits: 8,
            useGrouping: false,
        });
    const coinField = choice("Coin", "coin", Object.keys(PRICES));
    const quantityField = field("Quantity held", "quantity", {
        inputMode: "decimal",
        placeholder: "0 removes it",
    });

    async function save({ coin, quantity }) {
        const changed = { ...holdings, [coin]: readQuantity(quantity) };
        await ems.save(JSON.stringify(changed));
        view(changed, "Saved on this device.");
    }

    show(
        "Your holdings",
        note(
            "Sample data. Prices are made up, and no coin is bought or held here.",
        ),
        facts([
            ["Total value", money(total)],
            ...(status ? [["Changes", status]] : []),
        ]),
        ...held.map(([coin, quantity]) =>
            row(
                coin,
                `${digits(quantity)} at ${money(PRICES[coin])}`,
                money(worth([coin, quantity])),
                () => {
                    coinField.control.value = coin;
                    quantityField.control.value = digits(quantity);
                    quantityField.control.focus();
                },
            ),
        ),
        form("Save", save, coinField, quantityField),
    );
}

ems.load().then(
    (saved) => view(JSON.parse(saved ?? "{}")),
    ({ message }) => show("That didn't load", note(message)),
);
