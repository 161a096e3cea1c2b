export interface Brightness {
  /** Sets full brightness and keeps the screen awake, for a scanner or an attendant. */
  raiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}
