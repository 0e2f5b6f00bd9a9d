import { config } from "zod";

// Zod would compile its parsers with `new Function`: the web's content security policy forbids
// that, and Hermes does it slowly. This has to run before the first schema is made.
config({ jitless: true });
