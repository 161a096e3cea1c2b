import type { Brightness } from '@/services/brightness';

export class FakeBrightness implements Brightness {
  private raiseCount = 0;

  get isRaised(): boolean {
    return this.raiseCount > 0;
  }

  async raiseBrightness(): Promise<void> {
    this.raiseCount += 1;
  }

  async restoreBrightness(): Promise<void> {
    this.raiseCount -= 1;
  }
}
