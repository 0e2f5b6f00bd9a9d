// What the five samples draw with. Text only ever goes in as text.

import { language, t } from "./words.js";

const FAILURES = {
    insufficient_funds: "short",
    offline: "noAnswer",
    timeout: "noAnswer",
};

const main = document.querySelector("main");
const alert = element("p", { role: "alert" });

export function button(label, onPress, className = "") {
    const self = element("button", { className, type: "button" }, label);
    self.onclick = () => attempt(self, onPress);
    return self;
}

export function choice(
    label,
    name,
    options,
    value = options[0],
    nameOf = String,
) {
    const select = element(
        "select",
        { name },
        ...options.map((option) => new Option(nameOf(option), option)),
    );
    select.value = value;
    return labelled(label, select);
}

/** A date from today on, as `YYYY-MM-DD`. */
export function day(label, name, value) {
    const now = new Date();
    const today = new Date(now - now.getTimezoneOffset() * 60_000)
        .toISOString()
        .slice(0, 10);
    return field(label, name, {
        min: today,
        type: "date",
        value: value ?? today,
    });
}

export function dayText(date) {
    return new Date(`${date}T12:00`).toLocaleDateString(language, {
        dateStyle: "medium",
    });
}

export function facts(pairs) {
    return element(
        "dl",
        {},
        ...pairs.flatMap(([term, value]) => [
            element("dt", {}, term),
            element("dd", {}, value),
        ]),
    );
}

export function field(label, name, properties = {}) {
    return labelled(
        label,
        element("input", {
            autocomplete: "off",
            name,
            required: true,
            ...properties,
        }),
    );
}

/** `onSubmit` gets the values by name, with full-width characters made plain. What it throws is shown. */
export function form(action, onSubmit, ...fields) {
    const submit = element("button", { className: "primary" }, action);
    const self = element("form", {}, ...fields, submit);
    self.onsubmit = (event) => {
        event.preventDefault();
        const values = [...new FormData(self)].map(([name, value]) => [
            name,
            value.normalize("NFKC").trim(),
        ]);
        attempt(submit, () => onSubmit(Object.fromEntries(values)));
    };
    return self;
}

export function note(text) {
    return element("p", { className: "note" }, text);
}

export function row(title, detail, figure, onPress) {
    const self = button("", onPress, "row");
    self.append(
        element(
            "span",
            {},
            element("b", {}, title),
            element("small", {}, detail),
        ),
        element("span", { className: "figure" }, figure),
    );
    return self;
}

export function show(title, ...parts) {
    const heading = element("h1", { tabIndex: -1 }, title);
    alert.textContent = "";
    document.title = title;
    main.replaceChildren(heading, alert, ...parts);
    heading.focus();
}

export function showFailure() {
    show(
        t("failed"),
        button(t("retry"), () => location.reload(), "primary"),
    );
}

async function attempt(control, work) {
    alert.textContent = "";
    control.disabled = true;
    try {
        await work();
    } catch (error) {
        if (error.code !== "cancelled") alert.textContent = explain(error);
    }
    control.disabled = false;
}

function element(tag, properties, ...children) {
    const self = Object.assign(document.createElement(tag), properties);
    self.append(...children);
    return self;
}

function explain({ code, message }) {
    // The bridge's errors have a code, and a message for developers. Ours are worded already.
    if (code === undefined) return message;
    return t(FAILURES[code] ?? "problem", { code });
}

function labelled(label, control) {
    return element("label", {}, element("span", {}, label), control);
}
