const fs = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

/* expo-file-system over a real temporary folder. Like the phones', it throws on what is missing. */

const root = fs.mkdtempSync(path.join(tmpdir(), "ems-phone-"));

class Entry {
    get exists() {
        return fs.existsSync(this.uri);
    }

    get name() {
        return path.basename(this.uri);
    }

    constructor(...parts) {
        this.uri = path.join(...parts.map((part) => part.uri ?? part));
    }

    delete() {
        fs.rmSync(this.uri, { recursive: true });
    }
}

class Directory extends Entry {
    create({ idempotent, intermediates } = {}) {
        if (this.exists && !idempotent) throw new Error("It already exists");
        if (!this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
    }

    list() {
        return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
    }
}

class File extends Entry {
    type = "";

    get size() {
        return fs.statSync(this.uri).size;
    }

    async bytes() {
        return new Uint8Array(fs.readFileSync(this.uri));
    }

    create() {
        fs.writeFileSync(this.uri, "", { flag: "wx" });
    }

    open() {
        const bytes = new Uint8Array(fs.readFileSync(this.uri));
        return {
            close: () => undefined,
            offset: 0,
            async readBytes(length) {
                return bytes.slice(this.offset, this.offset + length);
            },
        };
    }

    async write(bytes, { append } = {}) {
        fs.writeFileSync(this.uri, bytes, { flag: append ? "a" : "w" });
    }
}

module.exports = {
    Directory,
    File,
    FileMode: { ReadOnly: "r" },
    Paths: {
        cache: new Directory(root, "cache"),
        document: new Directory(root, "documents"),
    },
    removeAll: () => fs.rmSync(root, { force: true, recursive: true }),
};
