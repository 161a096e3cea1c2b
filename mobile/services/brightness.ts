/** Calls nest, because a new screen can raise the brightness before the previous one restores it. */
export interface Brightness {
  /** Sets full brightness and keeps the screen awake, for a scanner or an attendant. */
  raiseBrightness(): Promise<void>;
  /** Ends one `raiseBrightness` call. The brightness is restored when none is left. */
  restoreBrightness(): Promise<void>;
}
