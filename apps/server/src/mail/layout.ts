import { isBlank } from '@termite/domain';

/** A paragraph, or a table of labels and values. Blank ones are left out. */
export type Block = string | [label: string, value: string][];

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`).replace(/\r?\n/g, '<br>');

function asText(block: Block): string {
  return typeof block === 'string' ? block : block.map((row) => row.join(': ')).join('\n');
}

function asHtml(block: Block): string {
  if (typeof block === 'string') return `<p>${escapeHtml(block)}</p>`;
  const rows = block.map(
    ([label, value]) =>
      `<tr><th align="left" valign="top" style="padding:2px 16px 2px 0">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

/** The same words as a mail's text part and its HTML part. */
export function layOut(blocks: Block[]): { text: string; html: string } {
  const filled = blocks
    .map((block) => (typeof block === 'string' ? block : block.filter(([, value]) => !isBlank(value))))
    .filter((block) => !isBlank(asText(block)));
  return {
    text: `${filled.map(asText).join('\n\n')}\n`,
    html: `<!doctype html><html lang="en"><body style="font:15px/1.5 Arial,sans-serif">${filled.map(asHtml).join('')}</body></html>`,
  };
}
