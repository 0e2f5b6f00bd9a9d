import { workerData } from "node:worker_threads";

import type { WriteBoard } from "./write-board.ts";

import { helpForever } from "./write-board.ts";

helpForever(workerData as WriteBoard);
