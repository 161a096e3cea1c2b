// A particle depends on the last sound before it. These functions take a text that ends in a
// digit, such as a payment method's name, which is read digit by digit.

/** Appends 을 after 영, 일, 삼, 육, 칠 and 팔, and 를 after the other digits. */
export function appendAccusativeParticle(text: string): string {
  return /[013678]$/.test(text) ? `${text}을` : `${text}를`;
}

/** Appends 으로 after 영, 삼 and 육, and 로 after the other digits. */
export function appendInstrumentalParticle(text: string): string {
  return /[036]$/.test(text) ? `${text}으로` : `${text}로`;
}
