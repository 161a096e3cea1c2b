import { screen, userEvent } from '@testing-library/react-native';
import {
  buildWrongCredentials,
  issueGoldCard,
  publishGoldProduct,
} from '../api/cards/card-fixtures';
import {
  changeAppState,
  dropPostRequests,
  dropPostResponses,
  pressButton,
  pullToRefresh,
  restoreNetwork,
} from './support/phone-events';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

// Importing render-app has loaded every route.
const modulePathsAtLaunch = Object.keys(require.cache);

async function openApp(path: string, userColumns = {}) {
  const user = await backend.createTestUser(server, userColumns);
  const phone = await createTestPhone(user);
  await renderApp(phone, path);
  return { user, phone };
}

async function listCards(user) {
  return (await user.api.get('/cards')).body.items;
}

describe('cards', () => {
  async function openCard(columns = {}) {
    const user = await backend.createTestUser(server);
    await backend.createTestMembershipCard(server, user.id, columns);
    const phone = await createTestPhone(user);
    await renderApp(phone, '/membership');
    await pressButton(/^Gold card/);
    await screen.findByText('Benefits');
    return { user, phone };
  }

  it('does not load bwip-js with the routes', () => {
    const barcodePaths = modulePathsAtLaunch.filter((path) => /Barcode\.tsx|bwip-js/.test(path));

    expect(barcodePaths).toEqual([expect.stringContaining('Barcode.tsx')]);
  });

  it('reads the benefit again on pull-to-refresh', async () => {
    await openCard();
    await server.database.updateTable('membershipCards').set({ usedBenefit: 100_000 }).execute();

    await pullToRefresh();

    expect(await screen.findByText("You've used this card's whole benefit")).toBeOnTheScreen();
  });

  it('lowers the remaining benefit when an order completes', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    await backend.createTestMembershipCard(server, user.id);
    const order = await backend.createTestOrder(user, station);
    const phone = await createTestPhone(user);
    await renderApp(phone);
    await screen.findByLabelText(/^Reservation number/);
    await userEvent.press(screen.getByRole('tab', { name: 'Membership' }));
    await screen.findByText('₩100,000');

    await backend.completeTestOrder(station, order, { litres: 30 });

    expect(await screen.findByText('₩98,200')).toBeOnTheScreen();
  });

  it('hides the barcode of an expired card', async () => {
    await openCard({ expiry: '2027-01-07' });

    expect(screen.getByText('This card has expired')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Barcode/ })).not.toBeOnTheScreen();
  });

  it('restores the brightness while the app is in the background', async () => {
    const { phone } = await openCard();

    await changeAppState('background');
    expect(phone.brightness.isRaised).toBe(false);

    await changeAppState('active');
    expect(phone.brightness.isRaised).toBe(true);
  });

  it('states the age of the cards after an offline start', async () => {
    const { phone } = await openCard();
    await closeApp();
    phone.connectivity.setIsOnline(false);

    await renderApp(phone, '/membership');

    expect(await screen.findByText(/^Benefits as of 09:0\d today/)).toBeOnTheScreen();
  });

  it('disables adding a card while offline', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    phone.connectivity.setIsOnline(false);

    await renderApp(phone, '/membership');

    expect(await screen.findByRole('button', { name: 'Buy card' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Register card' })).toBeDisabled();
  });
});

describe('Buy Card', () => {
  beforeEach(() => publishGoldProduct(server));

  it('adds the purchased card to the list', async () => {
    await openApp('/membership');
    await pressButton('Buy card');

    await pressButton('Buy for ₩39,000');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Gold card/ })).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The purchase didn't go through"],
  ])('reports a %s purchase and sends nothing', async (outcome, expectedTitle) => {
    const { phone } = await openApp('/buy-card');
    phone.billing.outcome = outcome;

    await pressButton('Buy for ₩39,000');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(phone.requestLog).not.toContain('POST /cards/buy');
  });

  it('reports a store without products as unavailable', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    phone.billing.outcome = 'unavailable';

    await renderApp(phone, '/buy-card');

    expect(await screen.findByText("The store isn't available")).toBeOnTheScreen();
  });

  it('asks for a missing consent before the store charges', async () => {
    const { user, phone } = await openApp('/buy-card');
    await screen.findByRole('radio', { name: /^Gold card/ });
    const consents = { ...user.consents, terms: false };
    await server.database.updateTable('users').set({ consents }).execute();

    await pressButton('Buy for ₩39,000');

    expect(await screen.findByRole('checkbox', { name: 'Agree to all' })).toBeOnTheScreen();
    expect(phone.requestLog).not.toContain('POST /dev/purchases');
  });

  it('does not open the store while the server is unreachable', async () => {
    const { phone } = await openApp('/buy-card');
    await screen.findByRole('radio', { name: /^Gold card/ });
    phone.handleRequest = () => Promise.reject(new TypeError('Network request failed'));

    await pressButton('Buy for ₩39,000');

    expect(await screen.findByText("We couldn't start the purchase")).toBeOnTheScreen();
    expect(phone.requestLog).not.toContain('POST /dev/purchases');
  });

  it('yields one card when the confirmation is lost and sent again', async () => {
    const { user, phone } = await openApp('/buy-card');
    dropPostResponses(phone, '/cards/buy');
    await pressButton('Buy for ₩39,000');
    await screen.findByText(/taking longer than usual/);

    restoreNetwork(phone);

    expect(await screen.findByText('Your Gold card is ready')).toBeOnTheScreen();
    expect(await listCards(user)).toHaveLength(1);
  });

  it('sends a paid purchase again after a restart', async () => {
    const { user, phone } = await openApp('/buy-card');
    dropPostRequests(phone, '/cards/buy');
    await pressButton('Buy for ₩39,000');
    await screen.findByText(/taking longer than usual/);
    await closeApp();
    restoreNetwork(phone);

    await renderApp(phone, '/membership');

    expect(await screen.findByRole('button', { name: /^Gold card/ })).toBeOnTheScreen();
    expect(screen.queryByText('Paid. Your card is on its way')).not.toBeOnTheScreen();
    expect(await listCards(user)).toHaveLength(1);
  });

  it('offers no second purchase while the first is unconfirmed', async () => {
    server.purchaseVerifier.isAvailable = false;
    await openApp('/membership');
    await pressButton('Buy card');
    await pressButton('Buy for ₩39,000');
    await screen.findByText(/taking longer than usual/);
    await pressButton('Back');

    await pressButton('Buy card');

    expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  it('keeps a rejected purchase until the user dismisses it', async () => {
    const { phone } = await openApp('/membership');
    phone.billing.purchase = async () => ({ status: 'purchased', purchaseToken: 'unpaid' });
    await pressButton('Buy card');
    await pressButton('Buy for ₩39,000');
    await screen.findByRole('button', { name: 'Contact support' });
    await pressButton('Back');

    await pressButton('Details');
    await pressButton('Dismiss');

    await screen.findByText('No cards yet');
    expect(screen.queryByText("The store didn't confirm your purchase")).not.toBeOnTheScreen();
  });
});

describe('Register Card', () => {
  async function submitCard({ number, pin }) {
    await userEvent.paste(await screen.findByLabelText('Card number'), number);
    await userEvent.paste(screen.getByLabelText('PIN'), pin);
    await pressButton('Register');
  }

  it('registers a number that is pasted with hyphens', async () => {
    const { number, pin } = await issueGoldCard(server);
    const { user } = await openApp('/register-card');

    await submitCard({ number: number.match(/.{4}/g).join('-'), pin });

    expect(await screen.findByText('Your Gold card is ready')).toBeOnTheScreen();
    expect(await listCards(user)).toMatchObject([{ number }]);
  });

  it('reports a bad checksum without a request', async () => {
    const { phone } = await openApp('/register-card');

    await submitCard({ number: '9410000000002002', pin: '222222' });

    expect(await screen.findByText(/That isn't a valid card number/)).toBeOnTheScreen();
    expect(phone.requestLog).not.toContain('POST /cards/register');
  });

  it('keeps the input after a wrong PIN', async () => {
    const credentials = buildWrongCredentials(await issueGoldCard(server));
    await openApp('/register-card');

    await submitCard(credentials);

    expect(await screen.findByText("The number and PIN don't match")).toBeOnTheScreen();
    expect(screen.getByLabelText('PIN')).toHaveDisplayValue(credentials.pin);
  });
});
