import { backend, server } from './test-server';

type TestUser = Awaited<ReturnType<typeof backend.createTestUser>>;

/** Adds a `couponExpiry` item to the user's inbox. */
export async function createExpiringCoupon(user: TestUser) {
  await backend.createTestCoupon(server, user.id, { validTo: '2027-01-11' });
  await server.runJobs();
}

/** Grants the marketing consent, and adds an `event` item to the user's inbox. */
export async function publishEventFor(user: TestUser) {
  await user.api.put('/me/consents', { ...user.consents, marketing: true });
  await server.operator.put('/operator/events/new-year', {
    title: '새해 첫 주유',
    body: '참여하고 선물을 받아요.',
    imageUrl: 'https://images.gadeuk.example/new-year.png',
    startAt: '2027-01-08T00:00:00+09:00',
    endAt: '2027-01-31T23:59:59+09:00',
    joinable: true,
  });
  await server.runJobs();
}
