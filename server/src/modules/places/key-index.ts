/** A multimap with sorted keys, for exact, prefix and one-edit lookups. */
export class KeyIndex<Value> {
  // Two parallel arrays take a fraction of the memory of a trie.
  private readonly keys: string[];
  private readonly values: Value[];

  constructor(entries: { key: string; value: Value }[]) {
    entries.sort((first, second) => compareKeys(first.key, second.key));
    this.keys = entries.map((entry) => entry.key);
    this.values = entries.map((entry) => entry.value);
  }

  findExact(key: string): Value[] {
    const startIndex = this.findLowerBound(key);
    if (this.keys[startIndex] !== key) return [];
    return this.values.slice(startIndex, this.findLowerBound(`${key}\0`));
  }

  findByPrefix(prefix: string): Value[] {
    return this.values.slice(this.findLowerBound(prefix), this.findLowerBound(`${prefix}\uffff`));
  }

  /** Values whose key is one insertion, deletion, substitution or transposition from `key`. */
  findWithinOneEdit(key: string): Value[] {
    const editedKeys = new Set<string>();
    for (let index = 0; index <= key.length; index++) {
      const head = key.slice(0, index);
      const tail = key.slice(index);
      editedKeys.add(head + tail.slice(1));
      const nextCharacters = this.listNextCharacters(head);
      if (nextCharacters.length === 0) break;
      editedKeys.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
      for (const character of nextCharacters) {
        editedKeys.add(head + character + tail).add(head + character + tail.slice(1));
      }
    }
    return [...editedKeys].flatMap((editedKey) => this.findExact(editedKey));
  }

  /** The distinct characters that follow `prefix` in any key. */
  private listNextCharacters(prefix: string): string[] {
    const characters: string[] = [];
    let key = this.keys[this.findLowerBound(`${prefix}\0`)];
    while (key?.startsWith(prefix)) {
      const character = key.charAt(prefix.length);
      characters.push(character);
      key = this.keys[this.findLowerBound(`${prefix}${character}\uffff`)];
    }
    return characters;
  }

  /** The index of the first key that is not less than `key`. */
  private findLowerBound(key: string): number {
    let low = 0;
    let high = this.keys.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.keys[middle] ?? '') < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
