import type { TestServer } from '../../support/test-server';

/** Joinable, without a reward, and active throughout January 2027. */
export const EVENT_FIELDS = {
  title: '새해 첫 주유',
  body: '참여하고 선물을 받아요.',
  imageUrl: 'https://images.gadeuk.example/new-year.png',
  startAt: '2027-01-01T00:00:00+09:00',
  endAt: '2027-02-01T00:00:00+09:00',
  joinable: true,
};

export function publishEvent(server: TestServer, eventId: string, fields = {}) {
  return server.operator.put(`/operator/events/${eventId}`, { ...EVENT_FIELDS, ...fields });
}
