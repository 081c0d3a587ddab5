// Renders the launcher icons and launch logos of both platforms from src/assets/logo.svg.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

type Artwork = {
  outputPath: string;
  /** SVG elements in the logo's coordinates. */
  markup: string;
  pixelSize: number;
  /** Space around the logo, in the logo's units. */
  margin?: number;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
};

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Kitbench/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const LOGO_SIZE = 108;
const LOGO_COLORS = {tile: '#0A66D6', trace: '#FFFFFF', pad: '#FFC531'};
const LAUNCH_LOGO_POINTS = 96;

const logo = readFileSync(
  path.join(PROJECT_ROOT, 'src/assets/logo.svg'),
  'utf8',
).replace(/<\/?svg[^>]*>/g, '');

function setTileRadius(radius: number): string {
  return logo.replace(/rx="\d+"/, `rx="${radius}"`);
}

function recolorLogo(markup: string, colors: typeof LOGO_COLORS): string {
  return markup
    .replaceAll(LOGO_COLORS.tile, colors.tile)
    .replaceAll(LOGO_COLORS.trace, colors.trace)
    .replaceAll(LOGO_COLORS.pad, colors.pad);
}

const squareLogo = setTileRadius(0);
const roundLogo = setTileRadius(LOGO_SIZE / 2);
const foreground = logo.replace(/<rect[^>]*>/, '');
const darkIcon = recolorLogo(squareLogo, {
  ...LOGO_COLORS,
  tile: '#17181B',
  trace: '#4DA3FF',
});
const tintedIcon = recolorLogo(squareLogo, {
  tile: 'black',
  trace: 'silver',
  pad: 'white',
});
// Android reads only the alpha of a monochrome icon, so a mask cuts the holes out of the pads.
const monochromeIcon = `
  <mask id="mark">${recolorLogo(squareLogo, {tile: 'black', trace: 'white', pad: 'white'})}</mask>
  <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" mask="url(#mark)"/>`;

function listAndroidArtwork(density: string, scale: number): Artwork[] {
  const getIconPath = (name: string) =>
    `${ANDROID_DIRECTORY}/res/mipmap-${density}/${name}.png`;
  const legacy = {pixelSize: 48 * scale, margin: 5};
  // A launcher shows the middle 72 dp of a 108 dp layer.
  const adaptive = {pixelSize: 108 * scale, margin: LOGO_SIZE / 4};
  return [
    {...legacy, outputPath: getIconPath('ic_launcher'), markup: logo},
    {
      ...legacy,
      outputPath: getIconPath('ic_launcher_round'),
      markup: roundLogo,
    },
    {
      ...adaptive,
      outputPath: getIconPath('ic_launcher_foreground'),
      markup: foreground,
    },
    {
      ...adaptive,
      outputPath: getIconPath('ic_launcher_monochrome'),
      markup: monochromeIcon,
    },
    {
      outputPath: `${ANDROID_DIRECTORY}/res/drawable-${density}/launch_logo.png`,
      markup: logo,
      pixelSize: LAUNCH_LOGO_POINTS * scale,
    },
  ];
}

const IOS_ICONS = {
  icon: squareLogo,
  'icon-dark': darkIcon,
  'icon-tinted': tintedIcon,
};

const ARTWORK: Artwork[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    listAndroidArtwork(density, scale),
  ),
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_launcher-playstore.png`,
    markup: squareLogo,
    pixelSize: 512,
  },
  ...Object.entries(IOS_ICONS).map(([name, markup]) => ({
    outputPath: `${IOS_DIRECTORY}/AppIcon.appiconset/${name}.png`,
    markup,
    pixelSize: 1024,
    isOpaque: true,
  })),
  ...[1, 2, 3].map(scale => ({
    outputPath: `${IOS_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
    markup: logo,
    pixelSize: LAUNCH_LOGO_POINTS * scale,
  })),
];

async function renderArtwork() {
  const executablePath = process.env.CHROMIUM_PATH;
  if (!executablePath) {
    throw new Error('CHROMIUM_PATH must name the Chromium executable.');
  }
  const browser = await chromium.launch({
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND'],
  });
  const page = await browser.newPage();
  for (const {outputPath, markup, pixelSize, margin = 0, isOpaque} of ARTWORK) {
    const viewSize = LOGO_SIZE + 2 * margin;
    await page.setViewportSize({width: pixelSize, height: pixelSize});
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">${markup}</svg>`,
    );
    await page.screenshot({
      path: path.join(PROJECT_ROOT, outputPath),
      omitBackground: !isOpaque,
    });
    console.log(outputPath);
  }
  await browser.close();
}

renderArtwork().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
