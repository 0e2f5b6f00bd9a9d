// Draws the icon and the splash mark into assets/. Run it again after changing the drawing.
import { chromium } from "@playwright/test";
import path from "node:path";

import { launchOptions } from "../../../e2e/support/chromium.ts";
import { APP_ROOT } from "./expo.mjs";

const BACKDROP = `
    <pattern id="grid" width="64" height="64" patternUnits="userSpaceOnUse">
        <path d="M0 64V0h64" fill="none" stroke="#fff" stroke-opacity=".06" stroke-width="4"/>
    </pattern>
    <radialGradient id="glow" cx="1" cy="0" r="1">
        <stop stop-color="#e70000" stop-opacity=".4"/>
        <stop offset="1" stop-color="#e70000" stop-opacity="0"/>
    </radialGradient>
    <path d="M0 0h1024v1024H0z" fill="#09090b"/>
    <path d="M0 0h1024v1024H0z" fill="url(#glow)"/>
    <path d="M0 0h1024v1024H0z" fill="url(#grid)"/>`;

// A square speech bubble with a keyhole, inside corner marks.
const mark = (scale) => `
    <g transform="translate(512 512) scale(${scale})">
        <path d="M-320-200v-120h120M200-320h120v120M320 200v120H200M-200 320h-120V200"
            fill="none" stroke="#ff6b6b" stroke-width="20"/>
        <path fill="#e70000" fill-rule="evenodd"
            d="M-216-200h432v336H-96l-120 104zM-22-22a54 54 0 1 1 44 0l14 86h-72z"/>
    </g>`;

const PICTURES = {
    icon: BACKDROP + mark(1),
    "icon-background": BACKDROP,
    // Android crops adaptive icons to a circle of 61% of their width.
    mark: mark(0.66),
};

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { height: 1024, width: 1024 } });
for (const [name, drawing] of Object.entries(PICTURES)) {
    await page.setContent(
        `<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">${drawing}</svg>`,
    );
    await page.screenshot({
        omitBackground: true,
        path: path.join(APP_ROOT, `assets/${name}.png`),
    });
}
await browser.close();
