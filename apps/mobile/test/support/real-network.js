// jest-expo mocks the phone's networking away. Importing this puts Node's own in its place.
const { runInThisContext } = require("node:vm");

for (const name of [
    "AbortController",
    "fetch",
    "Headers",
    "Request",
    "Response",
    "WebSocket",
]) {
    Object.defineProperty(globalThis, name, {
        configurable: true,
        value: runInThisContext(name),
        writable: true,
    });
}
