import { pathToFileURL } from "node:url";

/* Runs the program that its first argument names, and stops it if the parent is killed outright. */

process.once("disconnect", () => process.kill(process.pid, "SIGTERM"));
process.channel?.unref();

process.argv.splice(1, 1);
await import(pathToFileURL(process.argv[1]).href);
