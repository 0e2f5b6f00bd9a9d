import { chmodSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Gives a test run its own temporary folder, so that even a test that fails leaves nothing behind. */
export default function setUp() {
    const folder = mkdtempSync(path.join(tmpdir(), "ems-tests-"));
    // PostgreSQL may run as another user, and has to reach its own folder in here.
    chmodSync(folder, 0o711);
    process.env.TMPDIR = folder;
    return () =>
        rmSync(folder, { force: true, maxRetries: 3, recursive: true });
}
