/** The only source of business time. SQL receives the time as a parameter and never calls now(). */
export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };
