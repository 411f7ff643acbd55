// Renders the PNG icons in assets/icons from the SVG sources beside them.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { getLaunchOptions } = require('./chromium');

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
// Android masks an adaptive icon to a circle of about 61% of the canvas.
const SAFE_ZONE_SCALE = 0.64;

const ICONS = [
  { name: 'icon', size: 1024, layers: ['background', 'foreground'], scale: 1 },
  { name: 'adaptive-background', size: 432, layers: ['background'], scale: 1 },
  { name: 'adaptive-foreground', size: 1024, layers: ['foreground'], scale: SAFE_ZONE_SCALE },
  { name: 'adaptive-monochrome', size: 1024, layers: ['monochrome'], scale: SAFE_ZONE_SCALE },
  { name: 'notification', size: 96, layers: ['monochrome'], scale: 1.3 },
  { name: 'splash', size: 1024, layers: ['foreground'], scale: 1 },
];

function buildHtml({ layers, scale }) {
  const svgSources = layers.map((layer) =>
    fs.readFileSync(path.join(ICON_DIRECTORY, `${layer}.svg`), 'utf8'),
  );
  return `<style>svg { position: fixed; inset: 0; scale: ${scale}; }</style>${svgSources.join('')}`;
}

async function generateIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildHtml(icon));
    await page.screenshot({
      path: path.join(ICON_DIRECTORY, `${icon.name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateIcons();
