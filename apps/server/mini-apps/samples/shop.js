import { button, facts, field, form, note, show } from "./page.js";

const { code, decimals } = await fetch("/wallet/currency")
    .then((response) => response.json())
    .catch((error) => {
        show(
            "That didn't load",
            button("Try again", () => location.reload(), "primary"),
        );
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
    const total = ["Total", money(price)];

    async function pay({ person }) {
        if (whose && !person) throw new Error("Enter a name.");
        const { paymentId } = await ems.pay({
            amountMinor: Math.round(price * 10 ** decimals),
            currency: code,
            description,
            orderId,
        });
        show(
            "Receipt",
            facts([
                ...(whose ? [[whose, person]] : []),
                ...details,
                total,
                ["Reference", paymentId],
            ]),
            note(
                "This is a sample: it took test money, and nothing real was booked or paid.",
            ),
            button("Done", ems.close, "primary"),
        );
    }

    show(
        "Check and pay",
        facts([...details, total]),
        form(`Pay ${money(price)}`, pay, ...(whose ? nameFields(whose) : [])),
        button("Back", onBack),
        note("Sample data. Nothing real is booked or paid."),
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
    return price.toLocaleString("en", { currency: code, style: "currency" });
}

function nameFields(label) {
    const person = field(label, "person", { maxLength: 64 });
    const fill = async () => {
        person.control.value = (await ems.profile()).displayName;
    };
    return [person, button("Use my profile name", fill)];
}

function randomId() {
    return crypto.getRandomValues(new Uint32Array(3)).join("-");
}
