const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

const CLI = path.join(__dirname, "../../../server/src/cli.ts");

/** The real server as a demo. It is an ES module, so it runs outside Jest. */
async function startServer() {
    const folder = mkdtempSync(path.join(tmpdir(), "ems-server-"));
    const server = spawn(process.execPath, [CLI, "serve", "--demo"], {
        env: { EMS_DATA_DIR: folder, PORT: "0" },
    });
    const exited = once(server, "exit");
    const url = await new Promise((resolve, reject) => {
        server.stdout.on("data", (text) => {
            const address = / is at (\S+)/.exec(text)?.[1];
            if (address) resolve(address);
        });
        exited.then(() => reject(new Error("The server did not start")));
    });
    return {
        async close() {
            server.kill();
            await exited;
            rmSync(folder, { recursive: true });
        },
        url,
    };
}

module.exports = { startServer };
