import { once } from "node:events";
import { createServer, request } from "node:http";
import { json, text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** Unlike `fetch`, this can set any header, `Host` included. */
export async function post(server, path, body, headers = {}) {
    const outgoing = request({
        agent: false,
        headers: { "content-type": "application/json", ...headers },
        host: "127.0.0.1",
        method: "POST",
        path,
        port: server.port,
    });
    outgoing.end(JSON.stringify(body));
    const [response] = await once(outgoing, "response");
    return json(response);
}

export async function startGateway(status = 200) {
    const requests = [];
    const gateway = createServer(async (incoming, response) => {
        requests.push({
            authorization: incoming.headers.authorization,
            ...(await json(incoming)),
        });
        response.writeHead(status, { connection: "close" }).end();
    });
    await once(gateway.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => void gateway.close());
    const EMS_SMS_URL = `http://127.0.0.1:${gateway.address().port}/send`;
    return {
        requests,
        settings: { EMS_SMS_TOKEN: "gateway-secret", EMS_SMS_URL },
    };
}

/** A real SMTP server that wants a password, and has no mailbox called "nobody". */
export async function startMailServer() {
    const mails = [];
    const smtp = new SMTPServer({
        allowInsecureAuth: true,
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        onAuth: ({ password }, _, done) =>
            done(password === "mail-secret" ? null : new Error("No"), {
                user: "ems",
            }),
        async onData(stream, { envelope }, done) {
            mails.push({
                source: await text(stream),
                to: envelope.rcptTo.map(({ address }) => address),
            });
            done();
        },
        onRcptTo: ({ address }, _, done) =>
            done(
                address.startsWith("nobody")
                    ? new Error(`${address} is unknown`)
                    : null,
            ),
    });
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => void smtp.close());
    const EMS_SMTP_URL = `smtp://ems:mail-secret@127.0.0.1:${smtp.server.address().port}`;
    return {
        mails,
        settings: {
            EMS_MAIL_FROM: "Messenger <codes@example.com>",
            EMS_SMTP_URL,
        },
    };
}
