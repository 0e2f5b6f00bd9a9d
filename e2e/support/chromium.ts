import { existsSync } from "node:fs";
import path from "node:path";

// Best first: the headless shell has no windows or services to start, and so opens a page for half the work.
const NAMES = [
    "chromium-headless-shell",
    "chromium",
    "chromium-browser",
    "google-chrome",
];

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
    const folders = (process.env["PATH"] ?? "").split(path.delimiter);
    const found = NAMES.flatMap((name) =>
        folders.map((folder) => path.join(folder, name)),
    ).find((file) => existsSync(file));
    if (found) return found;
    throw new Error(
        "No Chromium on PATH. Install it, or set EMS_CHROMIUM to its path.",
    );
}
