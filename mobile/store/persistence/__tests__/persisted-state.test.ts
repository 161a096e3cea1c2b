import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { offlineCacheSchema } from '../../offline-cache-schema';
import { EntryStorage } from '../entry-storage';
import { loadPersistedState, saveState } from '../persisted-state';

/** Refuses a value over 2,048 bytes, and every write after `remainingWriteCount` more. */
class LimitedStorage {
  readonly items = new Map<string, string>();
  remainingWriteCount = Infinity;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    const bytes = Buffer.from(value);
    if (bytes.length > 2_048) throw new Error(`The value of ${key} has ${bytes.length} bytes`);
    if (this.remainingWriteCount === 0) throw new Error('remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
    this.items.set(key, bytes.toString());
  }

  async deleteItem(key: string) {
    this.items.delete(key);
  }
}

function buildCards(cardCount: number, tier = 'Gold') {
  return Array.from({ length: cardCount }, () => ({
    id: randomUUID(),
    userId: randomUUID(),
    productId: 'gold',
    number: '9410000000002001',
    barcodeValue: '9410000000002001',
    tier,
    expiry: '2027-12-31',
    discountPerLitre: 60,
    totalBenefit: 100_000,
    usedBenefit: 30_000,
    remainingBenefit: 70_000,
    origin: 'purchased',
  }));
}

/** Reads the stored state as a new process does, and returns that process's way to save. */
async function startApp(storage: LimitedStorage) {
  const entryStorage = new EntryStorage(storage);
  const state = await loadPersistedState(entryStorage);

  function saveValues({ token, ...values }: Record<string, unknown>) {
    const getState = () => ({
      session: { token },
      deviceValues: state.deviceValues,
      offlineCache: offlineCacheSchema.parse(values),
    });
    return saveState()(undefined, getState, { entryStorage });
  }
  return { ...state, saveValues };
}

async function createStorage(values: Record<string, unknown>) {
  const storage = new LimitedStorage();
  await (await startApp(storage)).saveValues(values);
  return storage;
}

it('restores 20 cards from a storage that refuses values over 2,048 bytes', async () => {
  const cards = buildCards(20);
  const storage = await createStorage({ token: 'session-token', cards });

  const { offlineCache } = await startApp(storage);

  expect(offlineCache.cards).toEqual(cards);
});

it('restores characters of 3 and 4 bytes across chunk boundaries', async () => {
  const cards = buildCards(1, '가' + '🚗'.repeat(1_200));
  const storage = await createStorage({ token: 'session-token', cards });

  const { offlineCache } = await startApp(storage);

  expect(offlineCache.cards).toEqual(cards);
});

it.each([
  { fault: 'invalid JSON', key: 'gadeuk.v1.cards.a0', value: '[{"id":' },
  { fault: 'another schema', key: 'gadeuk.v1.cards.a0', value: '[{"id":7}]' },
  { fault: 'an invalid header', key: 'gadeuk.v1.cards', value: 'x' },
  { fault: 'a missing chunk', key: 'gadeuk.v1.cards', value: 'a:2' },
])('drops an entry with $fault and keeps the session', async ({ key, value }) => {
  const storage = await createStorage({ token: 'session-token', cards: buildCards(1) });
  storage.items.set(key, value);

  const { session, offlineCache } = await startApp(storage);

  expect(offlineCache.cards).toBeUndefined();
  expect(session.token).toBe('session-token');
});

it('keeps the previous value when a write is interrupted', async () => {
  const previousCards = buildCards(20, 'Silver');
  const storage = await createStorage({ token: 'session-token', cards: previousCards });
  const app = await startApp(storage);
  storage.remainingWriteCount = 8;

  await app.saveValues({ token: 'session-token', cards: buildCards(20, 'Gold') });

  expect((await startApp(storage)).offlineCache.cards).toEqual(previousCards);
});

it('repeats an interrupted write at the next save', async () => {
  const values = { token: 'session-token', cards: buildCards(20) };
  const storage = new LimitedStorage();
  const app = await startApp(storage);
  storage.remainingWriteCount = 0;
  await app.saveValues(values);
  storage.remainingWriteCount = Infinity;

  await app.saveValues(values);

  expect((await startApp(storage)).session.token).toBe('session-token');
});

it('erases the cards from the storage when a sign-out empties the cache', async () => {
  const storage = await createStorage({ token: 'session-token', cards: buildCards(20) });
  const app = await startApp(storage);

  await app.saveValues({});

  expect([...storage.items.keys()].filter((key) => key.includes('.cards'))).toEqual([]);
});
