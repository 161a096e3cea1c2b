import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { offlineCacheSchema } from '@/store/offline-cache-schema';
import { EntryStorage } from '@/store/persistence/entry-storage';
import { loadPersistedState } from '@/store/persistence/persisted-state';
import { pressButton } from './support/phone-events';
import { setProviderResponse } from './support/provider-page';
import { closeApp, createTestPhone, renderApp, type TestPhone } from './support/render-app';
import { backend, server } from './support/test-server';

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function confirmDeletion() {
  await userEvent.press(await screen.findByRole('checkbox', { name: /I understand/ }));
  await pressButton('Delete my account');
}

function readStoredState(phone: TestPhone) {
  return loadPersistedState(new EntryStorage(phone.secureStorage));
}

describe('session', () => {
  it('restores a stored session without mounting Welcome', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    // Welcome subscribes when it mounts, so even one frame of it would be recorded.
    const addRedirectListener = jest.spyOn(phone.authSession, 'addRedirectListener');

    await renderApp(phone);

    await screen.findByRole('tab', { name: 'Home' });
    expect(addRedirectListener).not.toHaveBeenCalled();
  });

  it('keeps the stored session through a launch whose storage reads throw', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    phone.secureStorage.isReadFailing = true;
    await renderApp(phone);
    await screen.findByRole('button', { name: 'Continue with Kakao' });
    await closeApp();

    phone.secureStorage.isReadFailing = false;
    await renderApp(phone);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('ends the session on a 401', async () => {
    const user = await backend.createTestUser(server);
    await user.api.post('/auth/sign-out');

    await renderApp(await createTestPhone(user));

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });

  it('keeps the session on a network error', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server, { name: '김가득' }));
    const handleRequest = jest
      .spyOn(phone, 'handleRequest')
      .mockRejectedValue(new TypeError('Network request failed'));
    await renderApp(phone, '/account');
    await screen.findByText("We can't reach Gadeuk");

    handleRequest.mockRestore();

    expect(await screen.findByText('김가득')).toBeOnTheScreen();
  });

  it("discards the previous account's late response", async () => {
    const firstUser = await backend.createTestUser(server, { name: 'First User' });
    const secondUser = await backend.createTestUser(server, { name: 'Second User' });
    const phone = await createTestPhone(firstUser);
    const responseResolvers: (() => void)[] = [];
    phone.handleRequest = async (request) => {
      const isFirstUser = request.headers.get('authorization') === `Bearer ${firstUser.token}`;
      // Without the signal, the response outlives the abort that a sign-out sends.
      const response = await backend.nodeFetch(request, { signal: null });
      if (isFirstUser) await new Promise<void>((resolve) => responseResolvers.push(resolve));
      return response;
    };
    setProviderResponse(phone, { code: secondUser.providerId });
    await renderApp(phone, '/account');
    await signOut();
    await pressButton('Continue with Kakao');
    await screen.findByLabelText('Points, 0');

    for (const resolveResponse of responseResolvers) resolveResponse();
    await userEvent.press(screen.getByRole('tab', { name: 'More' }));

    expect(await screen.findByText('Second User')).toBeOnTheScreen();
    await closeApp();
    expect([...phone.secureStorage.items.values()].join('')).not.toContain('First User');
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const user = await backend.createTestUser(server);
    await renderApp(await createTestPhone(user), '/account');

    await signOut();

    await waitFor(async () => expect((await user.api.get('/me')).status).toBe(401));
  });

  it('clears every stored value of the account while offline', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    await backend.createTestMembershipCard(server, user.id);
    await backend.createTestOrder(user, station);
    const phone = await createTestPhone(user);
    await renderApp(phone, '/account');
    await waitFor(async () =>
      expect((await readStoredState(phone)).offlineCache).toMatchObject({
        user: { id: user.id },
        cards: [{ tier: 'Gold' }],
        orderSummary: { activeOrder: { status: 'reserved' } },
      }),
    );
    phone.connectivity.setIsOnline(false);

    await signOut();

    await screen.findByRole('button', { name: 'Continue with Kakao' });
    await closeApp();
    const { session, offlineCache } = await readStoredState(phone);
    expect(session.token).toBeUndefined();
    expect(offlineCache).toEqual(offlineCacheSchema.parse({}));
  });
});

describe('optional consents', () => {
  it('withdraws one consent and acknowledges it with the date', async () => {
    const user = await backend.createTestUser(server);
    await renderApp(await createTestPhone(user), '/account');

    fireEvent(await screen.findByLabelText('Use my location'), 'valueChange', false);

    expect(await screen.findByText('You withdrew your consent on 8 Jan 2027.')).toBeOnTheScreen();
    expect((await user.api.get('/me')).body.consents).toMatchObject({
      location: false,
      terms: true,
    });
  });

  it('restores the switch when the change is not saved', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    await renderApp(phone, '/account');
    const locationSwitch = await screen.findByLabelText('Use my location');
    jest.spyOn(phone, 'handleRequest').mockRejectedValue(new TypeError('Network request failed'));

    fireEvent(locationSwitch, 'valueChange', false);

    await screen.findByText(/We couldn't reach Gadeuk/);
    expect(locationSwitch).toBeChecked();
  });
});

describe('deletion', () => {
  it('lists what the deletion removes', async () => {
    const user = await backend.createTestUser(server);
    await backend.grantTestPoints(server, user.id, 1_200);
    await backend.createTestMembershipCard(server, user.id, { usedBenefit: 30_000 });

    await renderApp(await createTestPhone(user), '/delete-account');

    expect(await screen.findByText('₩70,000 of benefit left, not refunded')).toBeOnTheScreen();
    expect(screen.getByText('1,200')).toBeOnTheScreen();
    expect(screen.queryByText('Wash coupons')).not.toBeOnTheScreen();
  });

  it('deletes the account only after the acknowledgement', async () => {
    const user = await backend.createTestUser(server);
    await renderApp(await createTestPhone(user), '/delete-account');
    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

    await confirmDeletion();

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('explains the refusal during a fueling order', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    await backend.startTestFueling(station, await backend.createTestOrder(user, station));
    await renderApp(await createTestPhone(user), '/delete-account');

    await confirmDeletion();

    expect(await screen.findByText(/A fill-up or payment is still in progress/)).toBeOnTheScreen();
  });
});
