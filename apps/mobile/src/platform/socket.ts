import type { Socket, SocketListener } from "@ems/client/platform";

export function openSocket(url: string, listener: SocketListener): Socket {
    const socket = new WebSocket(url);
    socket.binaryType = "arraybuffer";
    socket.onopen = () => {
        listener.onOpen();
    };
    socket.onmessage = ({ data }) => {
        if (data instanceof ArrayBuffer) listener.onFrame(new Uint8Array(data));
    };
    // A failure to connect ends here too, in browsers and on phones.
    socket.onclose = ({ code }) => {
        listener.onClose(code);
    };
    return {
        close: () => {
            socket.close();
        },
        send(frame) {
            if (socket.readyState === WebSocket.OPEN)
                socket.send(frame as Uint8Array<ArrayBuffer>);
        },
    };
}
