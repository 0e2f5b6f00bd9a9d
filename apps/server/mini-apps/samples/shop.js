import { button, facts, field, form, note, show, showFailure } from "./page.js";
import { language, t } from "./words.js";

const { code, decimals } = await fetch("/wallet/currency")
    .then((response) => response.json())
    .catch((error) => {
        showFailure();
        throw error;
    });

/**
 * From a review of the order, through the wallet, to a receipt. `price` is in major units.
 * With `whose`, it also asks for a name.
 */
export function checkout({
    description,
    details,
    onBack,
    orderId = randomId(),
    price,
    whose,
}) {
    const total = [t("total"), money(price)];

    async function pay({ person }) {
        if (whose && !person) throw new Error(t("needName"));
        const { paymentId } = await ems.pay({
            amountMinor: Math.round(price * 10 ** decimals),
            currency: code,
            description,
            orderId,
        });
        show(
            t("receipt"),
            facts([
                ...(whose ? [[whose, person]] : []),
                ...details,
                total,
                [t("reference"), paymentId],
            ]),
            button(t("done"), ems.close, "primary"),
            note(t("sample")),
        );
    }

    show(
        t("checkAndPay"),
        facts([...details, total]),
        form(
            t("pay", { amount: money(price) }),
            pay,
            ...(whose ? nameFields(whose) : []),
        ),
        button(t("back"), onBack),
        note(t("sample")),
    );
}

/** The same number for the same text, from `low` to `high`. */
export function madeUp(text, low, high) {
    let hash = 7;
    for (const character of text)
        hash = (hash * 31 + character.codePointAt(0)) % 1_000_003;
    return low + (hash % (high - low + 1));
}

export function money(price) {
    return price.toLocaleString(language, {
        currency: code,
        style: "currency",
    });
}

function nameFields(label) {
    const person = field(label, "person", { maxLength: 64 });
    const fill = async () => {
        person.control.value = (await ems.profile()).displayName;
    };
    return [person, button(t("useProfile"), fill)];
}

function randomId() {
    return crypto.getRandomValues(new Uint32Array(3)).join("-");
}
