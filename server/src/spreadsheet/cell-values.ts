/** `1769`, `1,769`, `1 769` or `1769.0`. A separator counts only before exactly three digits. */
const NUMBER_PATTERN = /^[+-]?(\d+|\d{1,3}([,' ]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
/** `37,5006`. With exactly three decimals the comma would be a thousands separator. */
const DECIMAL_COMMA_PATTERN = /^[+-]?\d+,(\d{1,2}|\d{4,})$/;

/** Format characters, except the zero-width joiner of emoji sequences. */
const INVISIBLE_PATTERN = /(?!\u200d)\p{Cf}/gu;

const TRUE_PATTERN = /^(y|yes|t|true|1|o|○|예|네|유|있음)$/i;
const FALSE_PATTERN = /^(n|no|f|false|0|x|×|아니오|아니요|무|없음)$/i;

/** Returns NaN unless all of `text` is a number. */
export function parseNumberCell(text: string): number {
  const numberText = text.normalize('NFKC');
  if (NUMBER_PATTERN.test(numberText)) return Number(numberText.replace(/[,' ]/g, ''));
  if (DECIMAL_COMMA_PATTERN.test(numberText)) return Number(numberText.replace(',', '.'));
  return NaN;
}

/** Returns `undefined` unless `text` is a usual spelling of yes or no. */
export function parseBooleanCell(text: string): boolean | undefined {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : undefined;
}

/** Composes Hangul, removes invisible characters and collapses white space. */
export function normalizeCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
