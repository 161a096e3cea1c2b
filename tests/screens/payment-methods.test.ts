import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getAppStore } from '@/store/app-store';
import { dropPostResponses, pressButton, restoreNetwork } from './support/phone-events';
import { createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

async function openAddScreen(userColumns = {}) {
  const user = await backend.createTestUser(server, userColumns);
  const phone = await createTestPhone(user);
  const { services } = await renderApp(phone, '/payment-methods');
  await pressButton('Add a card or wallet');
  return { user, phone, services };
}

async function enterCard({ number = '4242-4242-4242-4242', passwordPrefix = '12' } = {}) {
  await userEvent.paste(await screen.findByLabelText('Card number'), number);
  await userEvent.paste(screen.getByLabelText('Expiry date'), '0929');
  await userEvent.paste(screen.getByLabelText('First 2 PIN digits'), passwordPrefix);
  await userEvent.paste(screen.getByLabelText('Date of birth or business number'), '900101');
}

/** 신한카드 4821 is the default. */
async function createUserWithTwoCards() {
  const { user, station } = await backend.createUserAndStation(server);
  await backend.createTestPaymentMethod(server, user.id, {
    label: '현대카드',
    last4: '1177',
    isDefault: false,
  });
  return { user, station, phone: await createTestPhone(user) };
}

function expectDefaultMethod(text: RegExp) {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: /Default/ })).toHaveTextContent(text),
  );
}

describe('adding a card', () => {
  it('returns to the list with the card as the default', async () => {
    await openAddScreen();
    await enterCard();

    await pressButton('Add card');

    await expectDefaultMethod(/•••• 4242/);
  });

  it('sends the number only to the gateway, without the session token', async () => {
    const { phone } = await openAddScreen();
    const requestsWithNumber: unknown[] = [];
    phone.handleRequest = async (request) => {
      if ((await request.clone().text()).includes('4242424242424242')) {
        requestsWithNumber.push({
          url: request.url,
          authorization: request.headers.get('authorization'),
        });
      }
      return backend.nodeFetch(request);
    };
    await enterCard();

    await pressButton('Add card');

    await screen.findByText('Default');
    expect(requestsWithNumber).toEqual([
      { url: expect.stringContaining('/gateway/setups/'), authorization: null },
    ]);
  });

  it('keeps the number out of the store', async () => {
    const { services } = await openAddScreen();
    const store = await getAppStore(services);
    const states: unknown[] = [];
    store.subscribe(() => states.push(store.getState()));
    await enterCard();

    await pressButton('Add card');

    await screen.findByText('Default');
    expect(JSON.stringify(states)).not.toMatch(/4242 ?4242 ?4242/);
  });

  it('shows an inline error for a wrong checksum', async () => {
    await openAddScreen();

    await enterCard({ number: '4242 4242 4242 4241' });

    expect(await screen.findByText('Check the card number.')).toBeOnTheScreen();
  });

  it('keeps the input when the gateway refuses the card', async () => {
    await openAddScreen();
    await enterCard({ passwordPrefix: '99' });

    await pressButton('Add card');

    await screen.findByText(/The PIN or date of birth doesn't match/);
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 42•• •••• 4242');
  });

  it('adds one method when a lost response is retried', async () => {
    const { user, phone } = await openAddScreen();
    dropPostResponses(phone, '/payment-methods');
    await enterCard();
    await pressButton('Add card');
    await screen.findByText("We couldn't add this card");
    restoreNetwork(phone);

    await pressButton('Add card');

    await screen.findByText('Default');
    expect((await user.api.get('/payment-methods')).body.items).toHaveLength(1);
  });

  it('leaves a typed card only after a confirmation', async () => {
    await openAddScreen();
    await enterCard();

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('No payment method yet')).toBeOnTheScreen();
  });

  it('asks for the required consents before it shows the form', async () => {
    const consents = {
      terms: false,
      privacy: false,
      isAge14OrOver: false,
      location: false,
      marketing: false,
    };
    await openAddScreen({ memberLevel: 'basic', consents });

    await pressButton('Review the terms');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Agree to all' }));
    await pressButton('Agree and continue');

    expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
  });
});

describe('adding a wallet', () => {
  it("adds the wallet that was approved on the gateway's page", async () => {
    const { phone } = await openAddScreen();
    phone.authSession.openPage = async (url) =>
      (await server.anonymous.get(`${url}/approve?label=카카오페이`)).headers.location;
    await userEvent.press(await screen.findByRole('radio', { name: 'Wallet' }));

    await pressButton('Link wallet');

    await expectDefaultMethod(/카카오페이/);
  });

  it('says that nothing changed when the browser is closed', async () => {
    await openAddScreen();
    await userEvent.press(await screen.findByRole('radio', { name: 'Wallet' }));

    await pressButton('Link wallet');

    expect(await screen.findByText(/Nothing was changed or charged/)).toBeOnTheScreen();
  });
});

describe('managing methods', () => {
  it('changes the default', async () => {
    const { phone } = await createUserWithTwoCards();
    await renderApp(phone, '/payment-methods');

    await pressButton(/현대카드/);
    await pressButton('Make default');

    await expectDefaultMethod(/현대카드/);
  });

  it('promotes the other method when the default is removed', async () => {
    const { phone } = await createUserWithTwoCards();
    await renderApp(phone, '/payment-methods');

    await pressButton(/신한카드/);
    await pressButton('Remove');
    await pressButton('Yes, remove it');

    await expectDefaultMethod(/현대카드/);
  });

  it('explains why a method with an active order cannot be removed', async () => {
    const { user, station, phone } = await createUserWithTwoCards();
    await backend.createTestOrder(user, station);
    await renderApp(phone, '/payment-methods');

    await pressButton(/신한카드/);
    await pressButton('Remove');
    await pressButton('Yes, remove it');

    expect(await screen.findByText(/a reservation or a payment in progress/)).toBeOnTheScreen();
  });
});

describe('payment confirmation', () => {
  async function turnOffConfirmation(biometrics: { isAccepted: boolean }) {
    const phone = await createTestPhone(await backend.createTestUser(server));
    Object.assign(phone.biometrics, { hasEnrollment: true, ...biometrics });
    await renderApp(phone, '/payment-methods');
    fireEvent(await screen.findByRole('switch', { checked: true }), 'valueChange', false);
  }

  it('turns off after authentication', async () => {
    await turnOffConfirmation({ isAccepted: true });

    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  });

  it('stays on when authentication fails', async () => {
    await turnOffConfirmation({ isAccepted: false });

    await screen.findByText("We couldn't confirm it's you, so this stays on.");
    expect(screen.getByRole('switch')).toBeChecked();
  });
});
