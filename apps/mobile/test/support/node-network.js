// Jest resolves these two as a phone would, but here they have to reach a real server from Node.
// Import this before anything that loads the client.
jest.mock(
    "../../../../packages/client/node_modules/axios/dist/browser/axios.cjs",
    () =>
        require("../../../../packages/client/node_modules/axios/dist/node/axios.cjs"),
);
jest.mock("../../../../packages/client/node_modules/ws/browser.js", () =>
    require("../../../../packages/client/node_modules/ws/index.js"),
);
