import sharp from 'sharp';

/** A repeatable source of numbers in [0, 1). */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

function crawlspace(random: () => number, width: number, height: number) {
  const between = (low: number, high: number) => Math.round(low + random() * (high - low));
  const [sill, soil] = [between(26, 40), between(72, 86)];
  const joists = Array.from({ length: 6 }, (_, index) => {
    const x = index * 20 + between(-6, 2);
    return `<path d="M${x} ${sill}h5L${x * 1.6 - 22} 0h-12z" fill="hsl(${between(26, 34)},42%,${between(34, 48)}%)"/>`;
  });
  const tubes = Array.from({ length: between(1, 4) }, () => {
    const x = between(18, 82);
    const bends = `C${x + between(-8, 8)} 64 ${x + between(-8, 8)} 52 ${x + between(-4, 4)} ${sill + 5}`;
    return `<path d="M${x} ${soil + 2}${bends}" fill="none" stroke="#5b3f24" stroke-width="${between(10, 20) / 10}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
    <radialGradient id="torch" cx="${between(35, 65)}%" cy="55%" r="70%"><stop offset=".3" stop-opacity="0"/><stop offset="1" stop-opacity=".7"/></radialGradient>
    <rect width="100" height="100" fill="hsl(${between(30, 50)},8%,${between(58, 72)}%)"/>
    <rect width="100" height="${sill}" fill="#3d2c1c"/>${joists.join('')}
    <rect y="${sill}" width="100" height="7" fill="hsl(28,45%,${between(40, 55)}%)"/>${tubes.join('')}
    <path d="M0 ${soil}Q50 ${soil + between(-5, 5)} 100 ${soil}V100H0z" fill="#4e3a28"/>
    <rect width="100" height="100" fill="url(#torch)"/></svg>`;
}

/** Coarse and fine grain, so that the picture compresses about as badly as a photo at every size. */
async function grain(random: () => number, width: number, height: number, cell: number, depth: number) {
  const raw = { width: Math.ceil(width / cell), height: Math.ceil(height / cell), channels: 1 as const };
  const pixels = Uint8Array.from({ length: raw.width * raw.height }, () => 128 + (random() - 0.5) * depth);
  const input = await sharp(pixels, { raw }).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  return { input, raw: { width, height, channels: 3 as const }, blend: 'overlay' as const };
}

/** A drawn crawlspace as a JPEG, different for each seed. At the default size it weighs what a stored photo does. */
export async function makePhoto(seed: number, width = 1600, height = 1200) {
  const random = seededRandom(seed);
  const scene = Buffer.from(crawlspace(random, width, height));
  const layers = [await grain(random, width, height, 9, 34), await grain(random, width, height, 3, 56)];
  return sharp(scene).composite(layers).jpeg({ quality: 70 }).toBuffer();
}

const transparentPng = (width: number, height: number, body: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`),
  )
    .png()
    .toBuffer();

/** Black ink on a transparent ground, 600 by 200. */
export const makeSignature = () =>
  transparentPng(
    600,
    200,
    '<path d="M30 150C90 10 150 20 110 120S200 60 220 110s50-40 70-5 60-60 80-10 90 20 190-30" fill="none" stroke="#000" stroke-width="7" stroke-linecap="round"/>',
  );

/** A green shield on a transparent ground, 300 by 300. */
export const makeLogo = () =>
  transparentPng(
    300,
    300,
    '<path d="M150 10l120 40v100c0 70-50 115-120 140C80 265 30 220 30 150V50z" fill="#267D5B"/><path d="M150 75l70 60h-20v70H100v-70H80z" fill="#fff"/>',
  );
