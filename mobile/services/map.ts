export interface MapService {
  /** False when the build has no map key. */
  isAvailable: boolean;
}
