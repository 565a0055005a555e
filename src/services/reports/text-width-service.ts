// The report uses system fonts and has no script, so its text cannot be
// measured. These are upper estimates in em. The first matching pattern applies.
const CHARACTER_WIDTHS: Array<[pattern: RegExp, width: number]> = [
  [/[ .,'’Ifijlrt-]/, 0.42],
  [/[MWmw]/, 1],
  [/[a-z0-9]/, 0.64],
  [/[A-Z]/, 0.8],
  [/\p{Nonspacing_Mark}/u, 0],
  [/[\p{Script=Arabic}\p{Script=Devanagari}]/u, 0.8],
  [/[\p{Script=Tamil}\p{Script=Malayalam}]/u, 1.2],
  [/\p{Extended_Pictographic}/u, 1.5],
];
const DEFAULT_CHARACTER_WIDTH = 1.05;
const BOLD_WIDTH_FACTOR = 1.15;

export interface Font {
  size: number;
  lineHeight: number;
  isBold?: boolean;
}

const widthsByCharacter = new Map<string, number>();

function estimateCharacterWidth(character: string, font: Font): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    width = match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
    widthsByCharacter.set(character, width);
  }
  return width * font.size * (font.isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** An upper estimate of the width of `text` on one line, in pixels. */
export function estimateTextWidth(text: string, font: Font): number {
  let width = 0;
  for (const character of text) {
    width += estimateCharacterWidth(character, font);
  }
  return width;
}

/** An upper estimate of the height of `text` under `overflow-wrap: break-word`. */
export function estimateTextHeight(
  text: string,
  font: Font,
  maxWidth: number,
): number {
  let lineCount = 1;
  let lineWidth = 0;

  function wrapIfNeeded(nextWidth: number): void {
    if (lineWidth > 0 && lineWidth + nextWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
  }

  for (const word of text.split(' ')) {
    wrapIfNeeded(estimateTextWidth(word, font));
    for (const character of word) {
      const characterWidth = estimateCharacterWidth(character, font);
      wrapIfNeeded(characterWidth);
      lineWidth += characterWidth;
    }
    lineWidth += estimateCharacterWidth(' ', font);
  }
  return lineCount * font.lineHeight;
}
