import type { Brightness } from '@/services/brightness';

export class FakeBrightness implements Brightness {
  isRaised = false;

  async raiseBrightness(): Promise<void> {
    this.isRaised = true;
  }

  async restoreBrightness(): Promise<void> {
    this.isRaised = false;
  }
}
