/** Draws the app icon, a notebook page with a tick, into every icon and splash file. */
import { chromium } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { findChromium } from './chromium.ts';

interface Shape {
  path: string;
  color: string;
  /** A shape without one is filled. */
  stroke?: number;
}

const colors = { paper: '#faf5e9', darkPaper: '#1c1b19', rule: '#d9d0b9', margin: '#d98a7e', pen: '#1f3f94' };

// Android's adaptive grid: 108 wide, of which a circle of 66 is always visible.
const grid = 108;
const page = 'M38 30h32a2 2 0 0 1 2 2v44a2 2 0 0 1-2 2H38a2 2 0 0 1-2-2V32a2 2 0 0 1 2-2z';
const margin = 'M43.3 30h1.4v48h-1.4z';
const tick = 'M49.5 55.5l6 6.5 11-17';
const drawing: Shape[] = [
  { path: page, color: colors.paper },
  { path: [39, 48.5, 58, 67.5].map((y) => `M36 ${y}h36v1H36z`).join(''), color: colors.rule },
  { path: margin, color: colors.margin },
  { path: tick, color: colors.pen, stroke: 4.2 },
];
const outline: Shape[] = [
  { path: `${page}M44 30v48`, color: '#ffffff', stroke: 3 },
  { path: tick, color: '#ffffff', stroke: 4.2 },
];

/** The middle `visible` units of the grid, on the icon's ground. */
function svg(visible: number, cornerRadius = 0): string {
  const start = (grid - visible) / 2;
  const shapes = drawing.map(({ path, color, stroke }) =>
    stroke
      ? `<path d="${path}" fill="none" stroke="${color}" stroke-width="${stroke}" stroke-linecap="round" stroke-linejoin="round"/>`
      : `<path d="${path}" fill="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${start} ${start} ${visible} ${visible}">
  <rect x="${start}" y="${start}" width="${visible}" height="${visible}" rx="${cornerRadius}" fill="${colors.pen}"/>
  ${shapes.join('\n  ')}
</svg>\n`;
}

function vectorDrawable(shapes: Shape[], dp: number, visible: number): string {
  const shift = (visible - grid) / 2;
  const paths = shapes.map(({ path, color, stroke }) =>
    stroke
      ? `<path android:pathData="${path}" android:strokeColor="${color}" android:strokeWidth="${stroke}" android:strokeLineCap="round" android:strokeLineJoin="round" />`
      : `<path android:pathData="${path}" android:fillColor="${color}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${visible}" android:viewportHeight="${visible}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        ${paths.join('\n        ')}
    </group>
</vector>\n`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const canvas = await browser.newPage();

async function png(path: string, size: number, picture: string, { ground = 'transparent', width = size } = {}) {
  await canvas.setViewportSize({ width: size, height: size });
  await canvas.setContent(
    `<style>body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
     svg { width: ${width}px }</style>${picture}`,
  );
  await canvas.screenshot({ path, omitBackground: ground === 'transparent' });
}

const [web, android, ios] = ['public/icons', 'android/app/src/main/res', 'ios/App/App/Assets.xcassets'];
const rounded = svg(68, 14);
// The App Store refuses an icon that has an alpha channel.
const opaque = { ground: colors.pen };

mkdirSync(web, { recursive: true });
writeFileSync(`${web}/icon.svg`, rounded);
await png(`${web}/icon-192.png`, 192, rounded);
await png(`${web}/icon-512.png`, 512, rounded);
await png(`${web}/maskable-512.png`, 512, svg(82), opaque);
await png(`${web}/apple-touch-icon.png`, 180, svg(70), opaque);

writeFileSync(`${android}/drawable/ic_launcher_foreground.xml`, vectorDrawable(drawing, grid, grid));
writeFileSync(`${android}/drawable/ic_launcher_monochrome.xml`, vectorDrawable(outline, grid, grid));
writeFileSync(`${android}/drawable/ic_notification.xml`, vectorDrawable(outline, 24, 56));
for (const [density, size] of Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 })) {
  await png(`${android}/mipmap-${density}/ic_launcher.png`, size, rounded);
}

await png(`${ios}/AppIcon.appiconset/AppIcon-512@2x.png`, 1024, svg(70), opaque);
await png(`${ios}/Splash.imageset/splash.png`, 2732, rounded, { ground: colors.paper, width: 380 });
await png(`${ios}/Splash.imageset/splash-dark.png`, 2732, rounded, { ground: colors.darkPaper, width: 380 });

await browser.close();
