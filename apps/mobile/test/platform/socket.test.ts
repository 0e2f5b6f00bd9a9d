import { DeviceEventEmitter, NativeModules } from "react-native";

import { openSocket } from "../../src/platform/socket";

// React Native's own WebSocket, over a native module that the test plays.
global.WebSocket =
    require("../../node_modules/react-native/Libraries/WebSocket/WebSocket").default;
const native = NativeModules.WebSocketModule;

function open() {
    const listener = {
        onClose: jest.fn(),
        onFrame: jest.fn(),
        onOpen: jest.fn(),
    };
    const socket = openSocket("wss://chat.example/socket", listener);
    const id = native.connect.mock.lastCall.at(-1);
    const emit = (event, fields) =>
        DeviceEventEmitter.emit(`websocket${event}`, { id, ...fields });
    return { emit, id, listener, socket };
}

test("bytes go both ways, and text is ignored", () => {
    const { emit, id, listener, socket } = open();
    emit("Open");

    socket.send(Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4));
    emit("Message", { data: "BAUG", type: "binary" });
    emit("Message", { data: "hello", type: "text" });

    expect(listener.onOpen).toHaveBeenCalledTimes(1);
    expect(native.sendBinary.mock.calls).toEqual([["AQID", id]]);
    expect(listener.onFrame.mock.calls).toEqual([[Uint8Array.of(4, 5, 6)]]);
});

test("the server's close code is passed on", () => {
    const { emit, listener } = open();
    emit("Open");

    emit("Closed", { code: 4001 });

    expect(listener.onClose.mock.calls).toEqual([[4001]]);
});

test("a socket that never opens closes once, and sends nothing", () => {
    const { emit, listener, socket } = open();

    socket.send(Uint8Array.of(1));
    emit("Failed", { message: "No route to host" });

    expect(native.sendBinary).not.toHaveBeenCalled();
    expect(listener.onClose.mock.calls).toEqual([[1006]]);
});
