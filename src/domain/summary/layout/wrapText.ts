import { FONT_SIZE } from './metrics';

// Widths are in em. Each is an upper bound for its class in Helvetica, Arial,
// Roboto and DejaVu Sans, so the renderer needs no more lines than estimated.
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[ !'(),./:;I[\]fijlrt|-]/.test(character)) {
    return 0.42;
  }
  if (/[\tmwMW@%]/.test(character)) {
    return 1.02;
  }
  return /[\da-z$*]/.test(character) ? 0.64 : 0.84;
});
/** For each UTF-16 code unit: any other script, or half of an emoji. */
const NON_ASCII_WIDTH = 1.2;

const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
/** A word with the spaces after it, leading spaces, or a line break. */
const TOKEN = /[^ \n]+ *| +|\n/g;
/** A flag or a code point, with its accents, skin tone and joined emoji. */
const GRAPHEME =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^])(?:[\u0300-\u036F]|\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D[^]){0,8}/gu;

function estimateWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += ASCII_WIDTHS[text.charCodeAt(index)] ?? NON_ASCII_WIDTH;
  }
  return width * FONT_SIZE;
}

/**
 * Estimates the lines of `text` in a box `maxWidth` pixels wide. Joined, they
 * are `text` with each line break as "\n". Empty text has no lines.
 */
export function wrapText(text: string, maxWidth: number): string[] {
  const normalizedText = text.replace(LINE_BREAK, '\n');
  if (!normalizedText.includes('\n') && estimateWidth(text) <= maxWidth) {
    return text === '' ? [] : [text];
  }

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  function appendText(part: string, width: number): void {
    if (line !== '' && lineWidth + width > maxWidth) {
      endLine();
    }
    line += part;
    lineWidth += width;
  }

  for (const token of normalizedText.match(TOKEN) ?? []) {
    const width = estimateWidth(token);
    if (token === '\n') {
      line += token;
      endLine();
    } else if (width <= maxWidth) {
      appendText(token, width);
    } else {
      // As in CSS, a word that has to be broken starts on a new line.
      if (line !== '') {
        endLine();
      }
      for (const grapheme of token.match(GRAPHEME) ?? []) {
        appendText(grapheme, estimateWidth(grapheme));
      }
    }
  }
  return line === '' ? lines : [...lines, line];
}
