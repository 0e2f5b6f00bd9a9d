import { choice, field, form, note, show } from "./page.js";
import { checkout, madeUp } from "./shop.js";

const BILLERS = ["City Power", "Clearwell Water", "Fibre Home"];

function lookUp(entry) {
    const { biller } = entry;
    const account = entry.account.replace(/[\s-]/g, "");
    if (!/^\d{6,12}$/.test(account))
        throw new Error("An account number has 6 to 12 digits.");
    const now = new Date();
    const month = now.toLocaleDateString("en", {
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
        description: `${biller}, ${month}`,
        details: [
            ["Biller", biller],
            ["Account", account],
            ["Period", month],
        ],
        onBack: () => start(entry),
        orderId,
        price: madeUp(orderId, 12, 85),
    });
}

function start({ account = "", biller } = {}) {
    show(
        "Pay a bill",
        note("Sample data. Any 6 to 12 digits find a made-up bill."),
        form(
            "Find my bill",
            lookUp,
            choice("Biller", "biller", BILLERS, biller),
            field("Account number", "account", {
                inputMode: "numeric",
                value: account,
            }),
        ),
    );
}

start();
