const { signUp } = require("@ems/client/testing");

const { startServer } = require("./server");

/** The real server, and real clients to put under a screen. */
async function startWorld() {
    const server = await startServer();
    const people = [];

    return {
        async close() {
            await Promise.all(people.map((person) => person.close()));
            await server.close();
        },
        async person(handle, options) {
            const person = await signUp(server.url, handle, options);
            people.push(person);
            return person;
        },
    };
}

module.exports = { startWorld };
