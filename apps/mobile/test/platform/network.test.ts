import { DeviceEventEmitter, NativeModules } from "react-native";

import { network } from "../../src/platform/network";

function report(isConnected) {
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", {
        isConnected,
        type: "wifi",
    });
}

test("changes are reported until stopped, and no outside server is asked", async () => {
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
        isConnected: true,
        type: "wifi",
    });
    global.fetch = jest.fn();
    const listener = jest.fn();
    const stop = network.watch(listener);
    await new Promise(setImmediate);

    for (const [isConnected, online] of [
        [false, false],
        [true, true],
        [null, true],
    ]) {
        report(isConnected);
        expect(listener).toHaveBeenLastCalledWith(online);
    }

    stop();
    report(false);
    expect(listener).toHaveBeenLastCalledWith(true);
    expect(global.fetch).not.toHaveBeenCalled();
});
