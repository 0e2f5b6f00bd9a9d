import { choice, field, form, note, show } from "./page.js";
import { checkout, madeUp } from "./shop.js";
import { language, t } from "./words.js";

const BILLERS = ["City Power", "Clearwell Water", "Fibre Home"];

function lookUp(entry) {
    const { biller } = entry;
    const account = entry.account.replace(/[\s-]/g, "");
    if (!/^\d{6,12}$/.test(account)) throw new Error(t("badAccount"));
    const now = new Date();
    const month = now.toLocaleDateString(language, {
        month: "long",
        year: "numeric",
    });
    // The same bill is the same order, so the wallet will not pay it twice.
    const orderId = [
        BILLERS.indexOf(biller),
        account,
        now.getFullYear(),
        now.getMonth(),
    ].join(".");
    checkout({
        description: `${biller} · ${month}`,
        details: [
            [t("biller"), biller],
            [t("account"), account],
            [t("period"), month],
        ],
        onBack: () => start(entry),
        orderId,
        price: madeUp(orderId, 12, 85),
    });
}

function start({ account = "", biller } = {}) {
    show(
        t("payBill"),
        form(
            t("findBill"),
            lookUp,
            choice(t("biller"), "biller", BILLERS, biller),
            field(t("account"), "account", {
                inputMode: "numeric",
                value: account,
            }),
        ),
        note(t("billNote")),
    );
}

start();
