import Sqlite from "better-sqlite3";
import { workerData } from "node:worker_threads";

// A thread's entry point. Rewriting the file takes long, and reads go on meanwhile.
const connection = new Sqlite(workerData as string);
connection.pragma("synchronous = FULL");
connection.pragma("secure_delete = ON");
connection.exec("vacuum");
connection.close();
