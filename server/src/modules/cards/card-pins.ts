import type { CardCredentials } from '@gadeuk/contracts/cards';
import { hashWithSecret } from '../../utils/secrets';

/**
 * Keyed, because no unkeyed hash protects 10^6 values from enumeration. The card number is the
 * salt: two cards with the same PIN have different hashes.
 */
export function hashCardPin(hashSecret: string, { number, pin }: CardCredentials): string {
  return hashWithSecret(hashSecret, `card-pin:${number}:${pin}`);
}
