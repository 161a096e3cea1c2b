import type { CardProduct, CardProductInput } from '@gadeuk/contracts/cards';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/problem-error';

export function listCardProducts(database: Database): Promise<CardProduct[]> {
  return database.selectFrom('cardProducts').selectAll().orderBy('price').orderBy('id').execute();
}

export function getCardProduct(database: Database, productId: string): Promise<CardProduct> {
  return database
    .selectFrom('cardProducts')
    .selectAll()
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Card product', productId));
}

export function saveCardProduct(
  database: Database,
  productId: string,
  input: CardProductInput,
): Promise<CardProduct> {
  return database
    .insertInto('cardProducts')
    .values({ id: productId, ...input })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(input))
    .returningAll()
    .executeTakeFirstOrThrow();
}
