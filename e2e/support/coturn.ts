import { spawn, spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const CONFIG = path.join(
    import.meta.dirname,
    "../../apps/server/turnserver.conf",
);
const HOST = "127.0.0.1";

export const hasCoturn = !spawnSync("turnserver", ["--version"]).error;

/** coturn with the project's configuration, on loopback and in a temporary folder. */
export async function startCoturn() {
    const folder = mkdtempSync(path.join(tmpdir(), "ems-coturn-"));
    const secret = randomBytes(24).toString("hex");
    const probe = createSocket("udp4");
    await once(probe.bind(0, HOST), "listening");
    const { port } = probe.address();
    await once(probe.close(), "close");

    const child = spawn(
        "turnserver",
        [
            ...["-c", CONFIG, `--static-auth-secret=${secret}`],
            ...["listening", "relay", "allowed-peer"].map(
                (role) => `--${role}-ip=${HOST}`,
            ),
            `--listening-port=${port}`,
            "--allow-loopback-peers",
            "--no-tcp",
            "--no-tls",
            "--relay-threads=1",
            `--db=${folder}/turndb`,
            `--log-file=${folder}/log`,
            `--pidfile=${folder}/pid`,
        ],
        { stdio: "ignore" },
    );
    await once(child, "spawn");
    return {
        async close() {
            if (child.kill("SIGKILL")) await once(child, "close");
            rmSync(folder, { force: true, recursive: true });
        },
        settings: {
            EMS_TURN_SECRET: secret,
            EMS_TURN_URLS: `turn:${HOST}:${port}?transport=udp`,
        },
    };
}
