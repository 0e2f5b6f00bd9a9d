import { expect, test } from "vitest";

import { dueSchema } from "../../src/index.ts";

test.each([
    [" ", ""],
    ["2031/5/9", "2031-05-09"],
    ["２０３１－０５－０９　９：０５", "2031-05-09 09:05"],
    ["២០៣២.០២.២៩", "2032-02-29"],
])("%j is due %j", (typed, due) => {
    expect(dueSchema.parse(typed)).toBe(due);
});

test.each([
    "05/09/2031",
    "2031-02-29",
    "2031-05-09 24:00",
    "2031-05-09T10:00Z",
    "soon",
])("%j is refused", (typed) => {
    expect(dueSchema.safeParse(typed).error.issues[0].message).toBe(
        "due_invalid",
    );
});
