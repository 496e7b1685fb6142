import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

/** Draws a square picture, `size` pixels across. */
export type Picture = (size: number) => Promise<Buffer>;

const CLEAR = '#00000000';

const png = (image: Sharp) => image.png({ compressionLevel: 9 }).toBuffer();

const drawing =
  (name: string): Picture =>
  size =>
    png(sharp(path.join(__dirname, `${name}.svg`)).resize(size));

const layered =
  (below: Picture, above: Picture, blend: 'over' | 'dest-in'): Picture =>
  async size =>
    png(
      sharp(await below(size)).composite([{ input: await above(size), blend }]),
    );

/** Centres a picture on a clear square, of whose width it takes `share`. */
export const inset =
  (picture: Picture, share: number): Picture =>
  async size => {
    const margin = Math.round((size * (1 - share)) / 2);
    const sides = { top: margin, right: margin, bottom: margin, left: margin };
    const inner = await picture(size - 2 * margin);
    return png(sharp(inner).extend({ ...sides, background: CLEAR }));
  };

export const opaque =
  (picture: Picture): Picture =>
  async size =>
    png(sharp(await picture(size)).removeAlpha());

export const ground = drawing('ground');
export const cloche = drawing('cloche');
export const smallCloche = drawing('cloche-small');
export const squareIcon = layered(ground, cloche, 'over');
export const roundIcon = layered(
  layered(ground, inset(cloche, 0.9), 'over'),
  drawing('disc'),
  'dest-in',
);
