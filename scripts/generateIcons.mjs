// Renders logo.svg into the launcher icons and launch screen images of both platforms.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium } from '../dev/chromium.mjs';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Cellwright/Images.xcassets';

const NAVY = '#002682';
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
// The icon size of the Android 12 splash screen. The other launch screens match it.
const LAUNCH_LOGO_SIZE_DP = 288;

// Coordinates are those of logo.svg. A launcher shows its central 72 units.
const TRANSPARENT_LAYOUT = { viewBox: '0 0 108 108', background: '' };
const CIRCLE_LAYOUT = {
  viewBox: '15 15 78 78',
  background: `<circle cx="54" cy="54" r="36" fill="${NAVY}"/>`,
};
const SQUARE_LAYOUT = {
  viewBox: '18 18 72 72',
  background: `<rect width="108" height="108" fill="${NAVY}"/>`,
  // The App Store rejects an icon with an alpha channel.
  isOpaque: true,
};

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: LEGACY_ICON_SIZE_DP,
    layout: CIRCLE_LAYOUT,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: ADAPTIVE_ICON_SIZE_DP,
    layout: TRANSPARENT_LAYOUT,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    sizeDp: LAUNCH_LOGO_SIZE_DP,
    layout: TRANSPARENT_LAYOUT,
  },
];
const IOS_ICONS = [
  { idiom: 'iphone', scale: 2, sizesPt: [20, 29, 40, 60] },
  { idiom: 'iphone', scale: 3, sizesPt: [20, 29, 40, 60] },
  { idiom: 'ipad', scale: 1, sizesPt: [20, 29, 40, 76] },
  { idiom: 'ipad', scale: 2, sizesPt: [20, 29, 40, 76, 83.5] },
  { idiom: 'ios-marketing', scale: 1, sizesPt: [1024] },
];
const IOS_LAUNCH_SCALES = [1, 2, 3];

const logo = await readFile(path.join(import.meta.dirname, 'logo.svg'), 'utf8');

async function writeProjectFile(relativePath, contents) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
}

async function renderPng(page, { viewBox, background, isOpaque }, sizePx) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${background}${logo}</svg>`,
  );
  return page.screenshot({ omitBackground: !isOpaque });
}

function writeAssetContents(directory, images) {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  return writeProjectFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeAndroidImages(page) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, sizeDp, layout } of ANDROID_IMAGES) {
      const png = await renderPng(page, layout, sizeDp * scale);
      await writeProjectFile(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        png,
      );
    }
  }
}

async function writeIosIcons(page) {
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, scale, sizesPt } of IOS_ICONS) {
    for (const sizePt of sizesPt) {
      const filename = `icon-${sizePt * scale}.png`;
      const png = await renderPng(page, SQUARE_LAYOUT, sizePt * scale);
      await writeProjectFile(`${directory}/${filename}`, png);
      images.push({
        filename,
        idiom,
        scale: `${scale}x`,
        size: `${sizePt}x${sizePt}`,
      });
    }
  }
  await writeAssetContents(directory, images);
}

async function writeIosLaunchLogo(page) {
  const directory = `${IOS_ASSETS}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of IOS_LAUNCH_SCALES) {
    const filename = `logo-${scale}x.png`;
    const png = await renderPng(
      page,
      TRANSPARENT_LAYOUT,
      LAUNCH_LOGO_SIZE_DP * scale,
    );
    await writeProjectFile(`${directory}/${filename}`, png);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetContents(directory, images);
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  await writeAndroidImages(page);
  await writeIosIcons(page);
  await writeIosLaunchLogo(page);
} finally {
  await browser.close();
}
