const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator: one seed always yields one sequence. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Between 0 and 1, both exclusive. */
  generateFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Between `min` and `max`, both inclusive. */
  generateInteger(min: number, max: number): number {
    return min + Math.floor(this.generateFraction() * (max - min + 1));
  }

  generateBoolean(probability: number): boolean {
    return this.generateFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(0, items.length - 1)]!;
  }
}
