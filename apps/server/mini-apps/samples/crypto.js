import {
    choice,
    facts,
    field,
    form,
    note,
    row,
    show,
    showFailure,
} from "./page.js";
import { money } from "./shop.js";
import { language, t } from "./words.js";

const PRICES = { Bitcoin: 60_000, Ether: 3000, Litecoin: 80, Solana: 150 };
const DECIMAL_MARK = (0.5).toLocaleString(language)[1];

function readQuantity(text) {
    // This language's own decimal mark means what it says. The other could mark thousands.
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && !text.includes(DECIMAL_MARK))
        throw new Error(t("ambiguous"));
    if (!/^(?=.*\d)\d{0,9}([.,]\d{0,8})?$/.test(text))
        throw new Error(t("badQuantity"));
    return Number(text.replace(",", "."));
}

function view(holdings, ...outcome) {
    const held = Object.entries(holdings).filter(
        ([, quantity]) => quantity > 0,
    );
    const worth = ([coin, quantity]) => PRICES[coin] * quantity;
    const total = held.reduce((sum, each) => sum + worth(each), 0);
    const digits = (quantity) =>
        quantity.toLocaleString(language, {
            maximumFractionDigits: 8,
            useGrouping: false,
        });
    const coinField = choice(t("coin"), "coin", Object.keys(PRICES));
    const quantityField = field(t("quantity"), "quantity", {
        inputMode: "decimal",
        placeholder: t("zeroRemoves"),
    });

    async function save({ coin, quantity }) {
        const changed = { ...holdings, [coin]: readQuantity(quantity) };
        await ems.save(JSON.stringify(changed));
        view(changed, note(t("saved")));
    }

    show(
        t("holdings"),
        note(t("pricesNote")),
        facts([[t("totalValue"), money(total)]]),
        ...held.map(([coin, quantity]) =>
            row(
                coin,
                `${digits(quantity)} × ${money(PRICES[coin])}`,
                money(worth([coin, quantity])),
                () => {
                    coinField.control.value = coin;
                    quantityField.control.value = digits(quantity);
                    quantityField.control.focus();
                },
            ),
        ),
        form(t("save"), save, coinField, quantityField),
        ...outcome,
    );
}

ems.load().then((saved) => view(JSON.parse(saved ?? "{}")), showFailure);
