import type { Place } from '@gadeuk/contracts/places';
import gazetteer from './gazetteer.generated.json' with { type: 'json' };

export interface GazetteerPlace extends Place {
  aliases: string[];
}

/** Written by `npm run generate:gazetteer`. */
export const GAZETTEER_PLACES = gazetteer.places as GazetteerPlace[];
