import { type Clock, systemClock } from '@gadeuk/server/clock';

/** Runs ahead of `baseClock` by an adjustable offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock = systemClock) {}

  getTime(): Date {
    return new Date(this.baseClock.getTime().getTime() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - this.baseClock.getTime().getTime();
  }

  advanceSeconds(secondCount: number): void {
    this.offsetMs += secondCount * 1000;
  }
}
