/** The first `maxLength` digits of typed or pasted text, which may be grouped or full-width. */
export function extractDigits(text: string, maxLength: number): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, maxLength);
}
