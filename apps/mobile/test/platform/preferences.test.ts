import { preferences } from "../../src/platform/preferences";

test("values are kept until they are deleted or cleared", async () => {
    await preferences.clear();
    await preferences.set("a", "1");
    await preferences.set("b", "2");

    await preferences.delete("a");
    expect([await preferences.get("a"), await preferences.get("b")]).toEqual([
        null,
        "2",
    ]);

    await preferences.clear();
    expect(await preferences.get("b")).toBeNull();
});
