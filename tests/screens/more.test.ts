import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

/** Each enabled row, the heading of what it opens, and the control that returns to More. */
const ENABLED_ROWS = [
  { title: '김가득', heading: 'My account', returnControl: 'Back' },
  { title: 'Card benefit', heading: 'Membership', returnControl: 'More' },
  { title: 'Coupons', heading: 'Coupons', returnControl: 'Back' },
  { title: 'Points', heading: 'Points', returnControl: 'Back' },
  { title: 'Fill-up history', heading: 'Fill-up history', returnControl: 'Back' },
  { title: 'Payment methods', heading: 'Payment methods', returnControl: 'Back' },
  { title: 'Events', heading: 'Events', returnControl: 'Back' },
  { title: /widget/i, heading: /widget$/i, returnControl: 'Back' },
  { title: 'Notifications', heading: 'Notification settings', returnControl: 'Back' },
  { title: 'My fuel', heading: 'My fuel', returnControl: 'Gasoline' },
  { title: 'Language', heading: 'Language', returnControl: 'English' },
  { title: 'Theme', heading: 'Theme', returnControl: 'Light' },
  { title: 'Support', heading: 'Support', returnControl: 'Back' },
  { title: 'Terms and policies', heading: 'Terms and policies', returnControl: 'Back' },
  { title: 'Sign out', heading: 'Sign out of Gadeuk?', returnControl: 'Cancel' },
  { title: 'Delete account', heading: 'Delete account', returnControl: 'Back' },
];

async function openAsMember(path: string) {
  const user = await backend.createTestUser(server);
  const phone = await createTestPhone(user);
  await renderApp(phone, path);
  return { user, phone };
}

async function chooseOption(rowTitle: string, optionLabel: string) {
  await userEvent.press(await screen.findByText(rowTitle));
  await userEvent.press(await screen.findByRole('radio', { name: optionLabel }));
}

describe('rows', () => {
  it('leads from every enabled row to its screen or sheet', async () => {
    await openAsMember('/more');
    await screen.findByText('Card benefit');
    expect(screen.getAllByRole('button', { disabled: false }).length).toBe(ENABLED_ROWS.length);

    for (const { title, heading, returnControl } of ENABLED_ROWS) {
      await userEvent.press(await screen.findByText(title));
      expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
      await userEvent.press(screen.getByRole(/^(button|radio|tab)$/, { name: returnControl }));
    }
  });

  it('disables the three planned services', async () => {
    await openAsMember('/more');

    expect(
      await screen.findAllByRole('button', { name: /Coming soon/, disabled: true }),
    ).toHaveLength(3);
  });
});

describe('an open sheet', () => {
  it('hides the screen from TalkBack', async () => {
    await openAsMember('/more');
    const tab = await screen.findByRole('tab', { name: 'More' });

    await userEvent.press(screen.getByText('Theme'));

    const [hiddenView] = screen.UNSAFE_getAllByProps({
      importantForAccessibility: 'no-hide-descendants',
    });
    expect(hiddenView.findAll((element) => element === tab).length).toBe(1);
  });
});

describe('settings', () => {
  it('saves the default fuel type', async () => {
    const { user } = await openAsMember('/more');

    await chooseOption('My fuel', 'Diesel');

    await waitFor(async () =>
      expect((await user.api.get('/settings')).body.defaultFuelType).toBe('diesel'),
    );
  });

  it('rolls back a setting that fails to save, and says so', async () => {
    const { phone } = await openAsMember('/more');
    await screen.findByText('Not chosen');
    let failUpdate: (error: Error) => void;
    phone.handleRequest = (request) =>
      request.method === 'PATCH'
        ? new Promise((_resolve, reject) => (failUpdate = reject))
        : backend.nodeFetch(request);
    await chooseOption('My fuel', 'Diesel');
    await waitFor(() => expect(screen.queryByText('Not chosen')).not.toBeOnTheScreen());

    failUpdate!(new TypeError('Network request failed'));

    expect(await screen.findByText("Your change wasn't saved")).toBeOnTheScreen();
    expect(screen.getByText('Not chosen')).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const { phone } = await openAsMember('/more');
    await chooseOption('Language', '한국어');
    await closeApp();

    await renderApp(phone, '/more');

    expect(await screen.findByText('주유 내역')).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await openAsMember('/more');

    await chooseOption('Theme', 'Dark');

    await waitFor(() =>
      expect(screen.getByText('Fill-up history')).toHaveStyle({ color: '#F7F3EC' }),
    );
  });
});

describe('benefits', () => {
  it('lists coupons by earliest expiry', async () => {
    const user = await backend.createTestUser(server);
    await backend.createTestCoupon(server, user.id, { validTo: '2027-01-31' });
    await backend.createTestCoupon(server, user.id, { validTo: '2027-01-09' });

    await renderApp(await createTestPhone(user), '/coupons');

    const badges = await screen.findAllByText(/days? left/);
    expect(badges.map(({ props }) => props.children)).toEqual(['1 day left', '23 days left']);
  });

  it('lists point entries with their signs, newest first', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    await backend.grantTestPoints(server, user.id, 1_500);
    const order = await backend.createTestOrder(user, station, { pointsToRedeem: 1_000 });
    await backend.completeTestOrder(station, order);

    await renderApp(await createTestPhone(user), '/points');

    const amounts = await screen.findAllByText(/^[+−].* P$/);
    expect(amounts.map(({ props }) => props.children)).toEqual(['+238 P', '−1,000 P', '+1,500 P']);
  });
});

describe('support', () => {
  it('shows the closing time on a weekday morning', async () => {
    await openAsMember('/support');

    expect(await screen.findByText('Open until 18:00')).toBeOnTheScreen();
  });

  it('shows the next opening on a Saturday in a year without holiday data', async () => {
    server.clock.setTime('2040-01-07T03:00:00Z');

    await openAsMember('/support');

    expect(await screen.findByText(/We're back on 9 Jan at 09:00/)).toBeOnTheScreen();
  });

  it('shows the phone number offline after a launch that opened only Home', async () => {
    const { phone } = await openAsMember('/');
    await waitFor(() => expect(phone.secureStorage.items.has('gadeuk.v1.supportInfo')).toBe(true));
    await closeApp();
    phone.connectivity.setIsOnline(false);

    await renderApp(phone, '/support');

    expect(await screen.findByText(server.config.supportPhone)).toBeOnTheScreen();
  });

  it('dials the configured phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAsMember('/support');

    await userEvent.press(await screen.findByText('Call us'));

    expect(openUrl).toHaveBeenCalledWith(`tel:${server.config.supportPhone}`);
  });
});
