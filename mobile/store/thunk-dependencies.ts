import type { Services } from '@/services/services';
import type { EntryStorage } from './persistence/entry-storage';

/** The third argument of every thunk. */
export interface ThunkDependencies {
  services: Services;
  entryStorage: EntryStorage;
}
