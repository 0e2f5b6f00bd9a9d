// Everything of a phone build that needs neither Apple's nor Google's SDK. Run by `node --test`.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
    cpSync,
    globSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    symlinkSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import app from "../../package.json" with { type: "json" };
import { REASONS } from "../../plugins/permissions.js";
import { APP_ROOT, runExpo } from "../../scripts/expo.mjs";

const ANDROID_PERMISSIONS = {
    ACCESS_COARSE_LOCATION: "nearby offers",
    ACCESS_NETWORK_STATE: "moving a call between networks",
    BLUETOOTH: "headsets in calls before Android 12",
    BLUETOOTH_CONNECT: "headsets in calls from Android 12",
    CAMERA: "photos, QR codes and video calls",
    DETECT_SCREEN_CAPTURE: "telling a sender about a screenshot",
    FOREGROUND_SERVICE: "calls in the background",
    FOREGROUND_SERVICE_MICROPHONE: "calls in the background",
    INTERNET: "the server",
    MODIFY_AUDIO_SETTINGS: "the speaker in calls",
    POST_NOTIFICATIONS: "new messages",
    READ_CONTACTS: "finding people in the address book",
    RECORD_AUDIO: "voice notes and calls",
    USE_BIOMETRIC: "the app lock",
    USE_FINGERPRINT: "the app lock before Android 9",
    VIBRATE: "haptics",
    WAKE_LOCK: "turning the screen off at the ear",
    WRITE_EXTERNAL_STORAGE: "the camera before Android 10",
};

const LIBRARY_MANIFEST = "android/src/main/AndroidManifest.xml";

const scratch = mkdtempSync(path.join(tmpdir(), "ems-phone-build-"));
after(() => rmSync(scratch, { recursive: true }));

function read(pattern) {
    const [file] = globSync(pattern, { cwd: scratch });
    return readFileSync(path.join(scratch, file), "utf8");
}

describe("the generated projects", () => {
    // In a copy, since prebuild rewrites package.json and any projects that are already there.
    before(() => {
        for (const name of [
            "app.config.js",
            "assets",
            "package.json",
            "plugins",
        ]) {
            cpSync(path.join(APP_ROOT, name), path.join(scratch, name), {
                recursive: true,
            });
        }
        symlinkSync(
            path.join(APP_ROOT, "node_modules"),
            path.join(scratch, "node_modules"),
            "junction",
        );
        runExpo(["prebuild", "--no-install"], scratch);
    });

    // Gradle merges these. Notifee's manifest is inside an archive, and is not read here.
    test("Android asks only for permissions that have a use", () => {
        const own = read("android/app/src/main/AndroidManifest.xml");
        const libraries = Object.keys(app.dependencies)
            .flatMap((name) =>
                globSync(
                    path.join(APP_ROOT, "node_modules", name, LIBRARY_MANIFEST),
                ),
            )
            .map((file) => readFileSync(file, "utf8"));
        const tags = [own, ...libraries].join().match(/<uses-permission[^>]*/g);
        const nameOf = (tag) => /permission\.(\w+)/.exec(tag)[1];
        const removed = tags.filter((tag) => tag.includes('"remove"'));
        const asked = new Set(tags.map(nameOf)).difference(
            new Set(removed.map(nameOf)),
        );

        assert.ok(libraries.length > 0);
        assert.deepEqual([...asked].sort(), Object.keys(ANDROID_PERMISSIONS));
        assert.match(own, /maxSdkVersion="28"[^>]*WRITE_EXTERNAL_STORAGE/);
    });

    test("iOS gives each reason in each of the app's languages", () => {
        const asked = read("ios/*/Info.plist").match(/NS\w+UsageDescription/g);

        for (const file of readdirSync(`${APP_ROOT}/src/i18n/locales`)) {
            const language = path.basename(file, ".json");
            const given = read(`ios/**/${language}.lproj/InfoPlist.strings`);
            assert.deepEqual(
                given.match(/NS\w+UsageDescription/g).sort(),
                asked.sort(),
            );
        }
    });

    test("Android has the icon that notifications name", () => {
        assert.match(
            read("android/app/src/main/res/drawable/ic_notification.xml"),
            /<vector[^>]*>\s*<path [^>]*pathData/,
        );
    });

    test("iOS gives our own reason for each permission", () => {
        const reasons = read("ios/*/Info.plist")
            .matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)
            .map(([, , reason]) => reason);

        assert.deepEqual([...reasons].sort(), Object.values(REASONS).sort());
    });

    test("nothing is backed up or moved to another phone", () => {
        const manifest = read("android/app/src/main/AndroidManifest.xml");

        assert.match(manifest, /android:allowBackup="false"/);
        assert.match(manifest, /android:dataExtractionRules="@xml\/no_backup"/);
        assert.match(
            read("android/app/src/main/res/xml/no_backup.xml"),
            /<device-transfer>\s*<exclude domain="root"/,
        );
        assert.match(
            read("ios/*/AppDelegate.swift"),
            /isExcludedFromBackup = true/,
        );
    });

    test("Android's app switcher gets no picture of the chats", () => {
        assert.match(
            read("android/app/src/main/java/**/MainActivity.kt"),
            /class MainActivity[^]*setRecentsScreenshotEnabled\(false\)/,
        );
    });

    test("a call keeps the microphone in the background", () => {
        assert.match(
            read("android/app/src/main/AndroidManifest.xml"),
            /<service(?=[^>]*notifee\.core\.ForegroundService)[^>]*foregroundServiceType="microphone"/,
        );
        assert.match(
            read("ios/*/Info.plist"),
            /UIBackgroundModes<\/key>\s*<array>\s*<string>audio/,
        );
    });

    test("Gradle can find Notifee's core library", () => {
        assert.match(
            read("android/build.gradle"),
            /includeGroup "app\.notifee"/,
        );
    });
});

// Expo would run the compiler with its optimiser, which takes seven times as long and proves no more.
test("the app compiles to Hermes bytecode for iOS and Android", (context) => {
    // Expo writes an export only inside the project.
    const output = path.join(APP_ROOT, ".expo/phone-bundles");
    context.after(() => rmSync(output, { force: true, recursive: true }));

    runExpo([
        "export",
        "--platform=ios",
        "--platform=android",
        // One worker, so that it can share what it compiles between the two.
        "--max-workers=1",
        "--no-bytecode",
        "--no-minify",
        `--output-dir=${output}`,
    ]);

    for (const platform of ["android", "ios"]) {
        const [bundle] = globSync(`_expo/static/js/${platform}/*.js`, {
            cwd: output,
        });
        execFileSync(
            hermesCompiler(),
            ["-emit-binary", "-O0", "-w", "-out=app.hbc", bundle],
            { cwd: output },
        );
        assert.ok(statSync(path.join(output, "app.hbc")).size > 0);
    }
});

function hermesCompiler() {
    const reactNative = import.meta.resolve("react-native/package.json");
    const manifest = createRequire(reactNative).resolve(
        "hermes-compiler/package.json",
    );
    const system = { darwin: "osx", linux: "linux64", win32: "win64" }[
        process.platform
    ];
    return path.join(manifest, `../hermesc/${system}-bin/hermesc`);
}
