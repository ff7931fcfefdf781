import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

export interface Face {
  file: string;
  bytes: Buffer;
  font: Font;
}

const noto = (name: string, stem: string): Record<Weight, string> => ({
  regular: `@expo-google-fonts/${name}/400Regular/${stem}_400Regular.ttf`,
  bold: `@expo-google-fonts/${name}/600SemiBold/${stem}_600SemiBold.ttf`,
});

const FILES = {
  sans: noto('noto-sans', 'NotoSans'),
  symbols: {
    regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  },
  chinese: noto('noto-sans-sc', 'NotoSansSC'),
  korean: noto('noto-sans-kr', 'NotoSansKR'),
  emoji: noto('noto-emoji', 'NotoEmoji'),
};
type Family = keyof typeof FILES;

/** A font is read only when those before it lack a character, so the large ones come late. */
const FOR_TEXT: Family[] = ['sans', 'symbols', 'chinese', 'korean', 'emoji'];
const FOR_EMOJI: Family[] = ['emoji', ...FOR_TEXT];
const EMOJI = /\p{Emoji_Presentation}|\p{Emoji_Modifier}|\ufe0f/u;
const NEEDS_NO_GLYPH = /\p{Default_Ignorable_Code_Point}/gu;

const require = createRequire(import.meta.url);
const loaded = new Map<string, Face>();

export const parseFont = (bytes: Buffer): Font => create(bytes) as Font;

function load(file: string): Face {
  let face = loaded.get(file);
  if (!face) {
    const bytes = readFileSync(require.resolve(file));
    face = { file, bytes, font: parseFont(bytes) };
    loaded.set(file, face);
  }
  return face;
}

export const mainFace = (weight: Weight): Face => load(FILES.sans[weight]);
export const rightToLeftFace = (weight: Weight): Face => load(FILES.symbols[weight]);

/** The first face that has all of a cluster: a character with the marks or emoji joined to it. */
export function faceFor(cluster: string, weight: Weight): Face {
  const needed = Array.from(cluster.replace(NEEDS_NO_GLYPH, ''), (letter) => letter.codePointAt(0) ?? 0);
  const families = EMOJI.test(cluster) ? FOR_EMOJI : FOR_TEXT;
  const having = (codePoints: number[]): Family | undefined =>
    families.find((family) =>
      codePoints.every((codePoint) => load(FILES[family][weight]).font.hasGlyphForCodePoint(codePoint)),
    );
  return load(FILES[having(needed) ?? having(needed.slice(0, 1)) ?? 'sans'][weight]);
}
