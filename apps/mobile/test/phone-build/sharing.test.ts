import { onceForBothPhones } from "../../metro.phones";

/** Which platforms the real compiler is run for, when a file is asked for on all three. */
async function compiledFor(source, options = {}) {
    const platforms = [];
    const transform = onceForBothPhones(async (...args) => {
        platforms.push(args.at(-1).platform);
        return {};
    });
    for (const platform of ["ios", "android", "web"]) {
        await transform({}, "", "file.ts", Buffer.from(source), {
            platform,
            type: "module",
            ...options,
        });
    }
    return platforms;
}

test("a file that does not ask which phone it is on is compiled once for both", async () => {
    expect(await compiledFor("// Meta Platforms, Inc.")).toEqual([
        "ios",
        "web",
    ]);
});

test.each([
    ["Platform.OS", {}],
    ["Platform.select({ ios: 1 })", {}],
    ["process.env.EXPO_OS", {}],
    ["a picture", { type: "asset" }],
])("%s is compiled for each", async (source, options) => {
    expect(await compiledFor(source, options)).toEqual([
        "ios",
        "android",
        "web",
    ]);
});
