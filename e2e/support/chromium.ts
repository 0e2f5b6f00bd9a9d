import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const launchOptions = {
    args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--no-first-run",
    ],
    executablePath: process.env["EMS_CHROMIUM"] ?? findOnPath(),
};

function findOnPath(): string {
    const found = (process.env["PATH"] ?? "")
        .split(path.delimiter)
        .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
        .find((file) => existsSync(file));
    if (found) return found;
    throw new Error(
        "No Chromium on PATH. Install it, or set EMS_CHROMIUM to its path.",
    );
}
