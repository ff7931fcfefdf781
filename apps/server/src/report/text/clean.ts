const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Joiners and emoji tags stay, because they change the glyphs around them. */
const INVISIBLE = /(?![\n\p{Join_Control}\u{e0020}-\u{e007f}])[\p{Cc}\p{Cf}]/gu;
const CLUSTER =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]|\u200c|\u200d\p{Extended_Pictographic}?)*/gsu;

/** Typed text as it prints: composed, with plain line ends and at most one blank line in a row. */
export function printable(typed: string): string {
  return typed
    .replace(LINE_END, '\n')
    .replaceAll('\t', '    ')
    .replace(INVISIBLE, '')
    .replace(/\p{Surrogate}/gu, '\ufffd')
    .replace(/\n\s*\n/g, '\n\n')
    .normalize('NFC')
    .trim();
}

export const onOneLine = (typed: string): string => printable(typed).replace(/\s+/g, ' ');

/** The pieces that must not be parted. Intl.Segmenter would do, but takes quadratic time in Node 20. */
export const clustersOf = (text: string): string[] => text.match(CLUSTER) ?? [];
