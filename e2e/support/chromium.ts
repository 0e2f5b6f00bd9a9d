import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The whole browser. */
export const launchOptions = {
    args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--no-first-run",
    ],
    executablePath: find(NAMES),
};

/**
 * The headless shell, where it is installed. It opens a page for a third less work, but cannot be
 * granted notifications, a microphone or a camera.
 */
export const shellLaunchOptions = {
    ...launchOptions,
    executablePath: find(["chromium-headless-shell", ...NAMES]),
};

function find(names: string[]): string {
    const folders = (process.env["PATH"] ?? "").split(path.delimiter);
    const found =
        process.env["EMS_CHROMIUM"] ??
        names
            .flatMap((name) => folders.map((folder) => path.join(folder, name)))
            .find((file) => existsSync(file));
    if (found) return found;
    throw new Error(
        "No Chromium on PATH. Install it, or set EMS_CHROMIUM to its path.",
    );
}
