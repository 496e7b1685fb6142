import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  cloche,
  ground,
  inset,
  opaque,
  roundIcon,
  smallCloche,
  squareIcon,
  type Picture,
} from './artwork/pictures';
import { ANDROID_MAIN, ANDROID_RES, IOS_ASSETS } from './paths';

const SPLASH_LOGO_POINTS = 128;
const PLAY_STORE_PIXELS = 512;

const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const androidImages: [type: string, name: string, dp: number, draw: Picture][] =
  [
    ['mipmap', 'ic_launcher_background', 108, ground],
    // A launcher may crop to the middle 66 dp.
    ['mipmap', 'ic_launcher_foreground', 108, inset(cloche, 66 / 108)],
    ['drawable', 'ic_notification', 24, smallCloche],
    [
      'drawable',
      'bootsplash_logo',
      288,
      inset(roundIcon, SPLASH_LOGO_POINTS / 288),
    ],
  ];

interface Slot {
  idiom: string;
  points: number;
  scale: number;
}

const slots = (idiom: string, sizes: number[], scales: number[]): Slot[] =>
  sizes.flatMap(points => scales.map(scale => ({ idiom, points, scale })));

const appIconSlots = [
  ...slots('iphone', [20, 29, 40, 60], [2, 3]),
  ...slots('ipad', [20, 29, 40, 76], [1, 2]),
  ...slots('ipad', [83.5], [2]),
  ...slots('ios-marketing', [1024], [1]),
];
const splashSlots = slots('universal', [SPLASH_LOGO_POINTS], [1, 2, 3]);

function write(file: string, content: Buffer | string) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

async function drawAssetSet(name: string, setSlots: Slot[], draw: Picture) {
  const images = [];
  for (const { idiom, points, scale } of setSlots) {
    const filename = `${points * scale}.png`;
    write(`${IOS_ASSETS}/${name}/${filename}`, await draw(points * scale));
    const size = idiom === 'universal' ? undefined : `${points}x${points}`;
    images.push({ filename, idiom, scale: `${scale}x`, size });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  write(
    `${IOS_ASSETS}/${name}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function drawForIos() {
  // The App Store refuses an icon that has an alpha channel.
  await drawAssetSet('AppIcon.appiconset', appIconSlots, opaque(squareIcon));
  await drawAssetSet('BootSplashLogo.imageset', splashSlots, roundIcon);
}

async function drawForAndroid() {
  for (const [density, scale] of Object.entries(densities)) {
    for (const [type, name, dp, draw] of androidImages) {
      const file = `${ANDROID_RES}/${type}-${density}/${name}.png`;
      write(file, await draw(dp * scale));
    }
  }
  write(
    `${ANDROID_MAIN}/ic_launcher-playstore.png`,
    await squareIcon(PLAY_STORE_PIXELS),
  );
}

drawForIos().then(drawForAndroid);
