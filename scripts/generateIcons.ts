import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import playwrightConfig from '../playwright.config';
import { drawLaunchLogo, FONT_FAMILY, ICON_SVG, LAUNCH_LOGO_SIZE_PT } from './icons/artwork';

interface ImageTarget {
  outputPath: string;
  svg: string;
  sizePx: number;
  /** App Store Connect rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Squadsheet/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PNG_COLOR_TYPE_RGB = 2;

function listAndroidTargets(): ImageTarget[] {
  const densityTargets = Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const images: [relativePath: string, svg: string, sizeDp: number][] = [
      [`mipmap-${density}/ic_launcher`, ICON_SVG.rounded, 48],
      [`mipmap-${density}/ic_launcher_round`, ICON_SVG.round, 48],
      [`mipmap-${density}/ic_launcher_background`, ICON_SVG.background, 108],
      [`mipmap-${density}/ic_launcher_foreground`, ICON_SVG.foreground, 108],
      [`mipmap-${density}/ic_launcher_monochrome`, ICON_SVG.monochrome, 108],
      [`drawable-${density}/launch_logo`, drawLaunchLogo(false), LAUNCH_LOGO_SIZE_PT],
      [`drawable-night-${density}/launch_logo`, drawLaunchLogo(true), LAUNCH_LOGO_SIZE_PT],
    ];
    return images.map(([relativePath, svg, sizeDp]) => ({
      outputPath: `${ANDROID_DIRECTORY}/res/${relativePath}.png`,
      svg,
      sizePx: sizeDp * scale,
    }));
  });
  const listingPath = `${ANDROID_DIRECTORY}/ic_launcher-playstore.png`;
  return [...densityTargets, { outputPath: listingPath, svg: ICON_SVG.square, sizePx: 512 }];
}

/** Xcode derives every icon size from the 1024 px images. */
function listIosTargets(): ImageTarget[] {
  const iconPath = `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon`;
  const logoTargets = [2, 3].flatMap((scale) =>
    [false, true].map((isDark) => ({
      outputPath: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo${isDark ? '-dark' : ''}@${scale}x.png`,
      svg: drawLaunchLogo(isDark),
      sizePx: LAUNCH_LOGO_SIZE_PT * scale,
    })),
  );
  return [
    { outputPath: `${iconPath}.png`, svg: ICON_SVG.square, sizePx: 1024, isOpaque: true },
    { outputPath: `${iconPath}-dark.png`, svg: ICON_SVG.dark, sizePx: 1024 },
    { outputPath: `${iconPath}-tinted.png`, svg: ICON_SVG.tinted, sizePx: 1024, isOpaque: true },
    ...logoTargets,
  ];
}

async function writeImage(page: Page, css: string, target: ImageTarget): Promise<void> {
  await page.setViewportSize({ width: target.sizePx, height: target.sizePx });
  await page.setContent(`<style>${css}</style>${target.svg}`);
  await page.evaluate((fontFamily) => document.fonts.load(`1em ${fontFamily}`), FONT_FAMILY);
  const screenshot = await page.screenshot({ omitBackground: true });
  const options = target.isOpaque ? ({ colorType: PNG_COLOR_TYPE_RGB } as const) : {};
  await mkdir(path.dirname(target.outputPath), { recursive: true });
  await writeFile(target.outputPath, PNG.sync.write(PNG.sync.read(screenshot), options));
}

async function generateIcons(): Promise<void> {
  const fontBase64 = await readFile(`src/assets/fonts/${FONT_FAMILY}.ttf`, 'base64');
  const css = `body { margin: 0 } svg { display: block }
    @font-face { font-family: ${FONT_FAMILY}; src: url(data:font/ttf;base64,${fontBase64}) }`;
  const targets = [...listAndroidTargets(), ...listIosTargets()];
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const target of targets) {
      await writeImage(page, css, target);
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${targets.length} images.`);
}

void generateIcons();
