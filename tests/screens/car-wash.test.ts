import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, restoreNetwork } from './support/phone-events';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

const HOUR_MS = 60 * 60 * 1000;

async function createUserWithTwoCoupons() {
  const user = await backend.createTestUser(server);
  await backend.createTestWashCoupon(server, user.id);
  await backend.createTestWashCoupon(server, user.id, { title: '프리미엄 세차' });
  return { user, phone: await createTestPhone(user) };
}

async function openWithVoucher() {
  const { user, phone } = await createUserWithTwoCoupons();
  const { body: voucher } = await user.api.post('/wash-vouchers');
  await renderApp(phone, '/car-wash');
  await screen.findByText('Ready to use');
  return { user, phone, voucher };
}

/** The app has been online on Home only, and then starts on Car Wash in airplane mode. */
async function openOfflineWithVoucher() {
  const { user, phone } = await createUserWithTwoCoupons();
  await user.api.post('/wash-vouchers');
  await renderApp(phone);
  await waitFor(() => expect(phone.secureStorage.items.has('gadeuk.v1.washVouchers')).toBe(true));
  await closeApp();
  phone.connectivity.setIsOnline(false);
  await renderApp(phone, '/car-wash');
  await screen.findByText('Ready to use');
  return { phone };
}

async function countVouchers(user) {
  return (await user.api.get('/wash-vouchers')).body.items.length;
}

it('shows a redemption at the POS without a refresh', async () => {
  const station = await backend.createTestStation(server);
  const { voucher } = await openWithVoucher();

  await station.pos.post('/pos/wash-vouchers/redeem', { code: voucher.code });

  expect(await screen.findByText(/^Used at 09:0\d · 역삼셀프주유소/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Barcode/ })).not.toBeOnTheScreen();
});

it('issues a second voucher only after a confirmation', async () => {
  const { user } = await openWithVoucher();

  await pressButton('Issue voucher');
  await screen.findByText('Issue another voucher?');
  expect(await countVouchers(user)).toBe(1);

  await pressButton('Issue another');
  await waitFor(() => expect(screen.getAllByText('Ready to use')).toHaveLength(2));
});

it('uses one coupon when the request is repeated after a lost response', async () => {
  const { user, phone } = await createUserWithTwoCoupons();
  await renderApp(phone, '/car-wash');
  await screen.findByText('2 washes waiting');
  phone.handleRequest = async (request) => {
    await backend.nodeFetch(request);
    throw new TypeError('Network request failed');
  };
  await pressButton('Issue voucher');
  await screen.findByText("We couldn't issue a voucher");

  await pressButton('Issue voucher');
  await screen.findByText("We couldn't issue a voucher");
  restoreNetwork(phone);

  expect(await screen.findByText('Ready to use')).toBeOnTheScreen();
  expect(await countVouchers(user)).toBe(1);
});

it('names the nearest station that has a car wash', async () => {
  await backend.createTestStation(server, { name: '세차 없음', hasCarWash: false });
  await backend.createTestStation(server, { name: '선릉주유소', lat: 37.51 });

  await openWithVoucher();

  expect(await screen.findByRole('button', { name: /Nearest wash/ })).toHaveTextContent(
    /선릉주유소/,
  );
});

it('restores the brightness when another tab is selected', async () => {
  const { phone } = await openWithVoucher();
  await waitFor(() => expect(phone.brightness.isRaised).toBe(true));

  await userEvent.press(screen.getByRole('tab', { name: 'Membership' }));

  await waitFor(() => expect(phone.brightness.isRaised).toBe(false));
});

describe('offline', () => {
  const readRealTime = Date.now;
  afterEach(() => {
    Date.now = readRealTime;
  });

  it('shows the cached voucher with its age', async () => {
    await openOfflineWithVoucher();

    expect(screen.getByRole('img', { name: /^Barcode/ })).toBeOnTheScreen();
    expect(screen.getByText(/^As of 09:0\d today/)).toBeOnTheScreen();
  });

  it('disables issuing until the connection returns', async () => {
    const { phone } = await openOfflineWithVoucher();
    expect(screen.getByRole('button', { name: 'Issue voucher' })).toBeDisabled();

    phone.connectivity.setIsOnline(true);

    expect(await screen.findByText('프리미엄 세차')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Issue voucher' })).toBeEnabled();
  });

  it('expires the voucher at midnight in Seoul', async () => {
    await openOfflineWithVoucher();

    // The test server's clock starts at 09:00, and the app may trail it by 2 seconds.
    Date.now = () => readRealTime() + 15 * HOUR_MS + 2_000;

    expect(await screen.findByText('Expired at midnight')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Barcode/ })).not.toBeOnTheScreen();
  });
});
