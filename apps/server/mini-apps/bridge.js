/**
 * The mini-app's end of the bridge. Each method of `window.ems` gives a promise, which rejects
 * with an error that has a `code`.
 */
(() => {
    const VERSION = 1;
    const phone = window.ReactNativeWebView;
    // In a browser the messenger is the top page. A phone posts its replies inside this one.
    const host = window.top;
    const waiting = new Map();
    // So that a reply meant for the page before a reload answers nothing here.
    let lastId = Date.now();

    const failure = ({ code, message }) =>
        Object.assign(new Error(message), { code });

    function call(method, params) {
        return new Promise((resolve, reject) => {
            if (!phone && host === window) {
                const message = "Open this page in the messenger";
                throw failure({ code: "no_host", message });
            }
            const id = ++lastId;
            const text = JSON.stringify({ ems: VERSION, id, method, params });
            waiting.set(id, { reject, resolve });
            if (phone) phone.postMessage(text);
            else host.postMessage(text, "*");
        });
    }

    window.addEventListener("message", ({ data, source }) => {
        if (source !== host || !String(data).startsWith('{"ems":')) return;
        const { error, id, result } = JSON.parse(data);
        if (error) waiting.get(id)?.reject(failure(error));
        else waiting.get(id)?.resolve(result);
        waiting.delete(id);
    });

    window.ems = {
        close: () => call("close"),
        load: () => call("load").then(({ value }) => value),
        pay: (order) => call("pay", order),
        profile: () => call("profile"),
        save: (value) => call("save", { value }),
    };
})();
