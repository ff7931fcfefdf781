// Redraws the app's icon and splash mark from assets/mark.svg: npx tsx scripts/icons.ts
import sharp from 'sharp';
import { colors } from '../apps/mobile/src/shared/theme/colors';
import { APP_DIR } from './expo';

const ASSETS = `${APP_DIR}/assets`;
const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
  <linearGradient id="g" x2="1" y2="1"><stop stop-color="${colors.green}"/><stop offset="1" stop-color="${colors.amber}"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#g)"/></svg>`;

// The mark keeps the wide margin that Android's round masks need. The plain icon has no use for it.
await sharp(`${ASSETS}/mark.svg`).toFile(`${ASSETS}/mark.png`);
const input = await sharp(`${ASSETS}/mark.svg`)
  .resize(1440)
  .extract({ left: 208, top: 196, width: 1024, height: 1024 })
  .toBuffer();
await sharp(Buffer.from(ground)).composite([{ input }]).removeAlpha().toFile(`${ASSETS}/icon.png`);
