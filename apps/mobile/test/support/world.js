const { signUp } = require("@ems/client/testing");
const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { mkdtempSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const CLI = join(__dirname, "../../../server/src/cli.ts");

/** The real server in a process of its own, and real clients to put under a screen. */
async function startWorld() {
    const folder = mkdtempSync(join(tmpdir(), "ems-screens-"));
    const server = spawn(process.execPath, [CLI, "serve", "--demo"], {
        env: { EMS_DATA_DIR: folder, PORT: "0" },
    });
    const url = await new Promise((resolve, reject) => {
        let output = "";
        server.stdout.on("data", (text) => {
            output += text;
            const address = / is at (\S+)\n/.exec(output)?.[1];
            if (address) resolve(address);
        });
        server.once("close", () => reject(new Error(output)));
    });
    const people = [];

    return {
        async close() {
            await Promise.all(people.map((person) => person.close()));
            if (server.kill()) await once(server, "close");
            rmSync(folder, { force: true, recursive: true });
        },
        async person(handle, options) {
            const person = await signUp(url, handle, options);
            people.push(person);
            return person;
        },
    };
}

module.exports = { startWorld };
