import { startDevice } from "../support/device.ts";

// Runs a stored device until it dies at its nth commit of real work: odd ones just before, even ones just after.
const [serverUrl, folder, nth] = process.argv.slice(2);
let commits = 0;
let hasWork = false;

const die = () => process.kill(process.pid, "SIGKILL");

await startDevice(serverUrl, {
    adapt: (platform) => ({
        ...platform,
        sqlite: {
            async open() {
                const connection = await platform.sqlite.open();
                return {
                    ...connection,
                    async query(sql, parameters) {
                        hasWork ||=
                            parameters.includes("sessions") ||
                            sql.includes('into "messages"');
                        const counts = sql === "COMMIT" && hasWork;
                        const isLast = counts && (commits += 1) === Number(nth);
                        if (counts) hasWork = false;
                        if (isLast && commits % 2 === 1) die();
                        const rows = await connection.query(sql, parameters);
                        if (isLast) die();
                        return rows;
                    },
                };
            },
        },
    }),
    folder,
});
