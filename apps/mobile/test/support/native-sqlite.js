// Stands in for expo-sqlite's Swift and Kotlin half, on Node's SQLite. Its JavaScript half is real.
const { DatabaseSync } = require("node:sqlite");

/** Every call across the bridge, by name. */
const calls = [];
const files = new Map();

class NativeDatabase {
    constructor(path) {
        this.path = path;
    }

    async closeAsync() {
        calls.push("close");
    }

    async initAsync() {
        if (!files.has(this.path))
            files.set(this.path, new DatabaseSync(":memory:"));
    }

    async prepareAsync(statement, sql) {
        calls.push("prepare");
        statement.prepared = files.get(this.path).prepare(sql);
        statement.prepared.setReturnArrays(true);
    }
}

class NativeStatement {
    async finalizeAsync() {
        calls.push("finalize");
        this.prepared = undefined;
        if (this.failure) throw this.failure;
    }

    async getAllAsync() {
        calls.push("getAll");
        return this.rows.splice(0);
    }

    async getColumnNamesAsync() {
        calls.push("getColumnNames");
        return this.prepared.columns().map(({ name }) => name);
    }

    async runAsync(_database, values, blobs) {
        calls.push("run");
        const wholeBuffers = Object.entries(blobs).map(([index, blob]) => [
            index,
            new Uint8Array(blob.buffer),
        ]);
        try {
            const rows = this.prepared.all(
                ...Object.values({
                    ...values,
                    ...Object.fromEntries(wholeBuffers),
                }),
            );
            this.rows = Array.from(rows, (row) => Array.from(row, toBridge));
        } catch (error) {
            this.failure = error;
            throw error;
        }
        return { firstRowValues: this.rows.shift() ?? [] };
    }
}

function toBridge(value) {
    return ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value;
}

module.exports = {
    calls,
    defaultDatabaseDirectory: "/documents/SQLite",
    async deleteDatabaseAsync(path) {
        if (!files.delete(path))
            throw new Error(`Database '${path}' not found`);
    },
    ensureDatabasePathExistsAsync: async () => undefined,
    NativeDatabase,
    NativeStatement,
};
