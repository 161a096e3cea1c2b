import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { pressButton } from '../support/phone-events';
import { closeApp, createTestPhone, renderApp } from '../support/render-app';
import { backend, server } from '../support/test-server';

it('acceptance check 6: a voucher uses the coupon that expires first', async () => {
  const user = await backend.createTestUser(server);
  await backend.createTestWashCoupon(server, user.id, { title: '20일', validTo: '2027-01-28' });
  const expectedCoupon = await backend.createTestWashCoupon(server, user.id, {
    title: '3일',
    validTo: '2027-01-11',
  });
  await renderApp(await createTestPhone(user), '/car-wash');

  await pressButton('Issue voucher');

  const barcode = await screen.findByRole('img', { name: /^Barcode/ });
  const vouchers = (await user.api.get('/wash-vouchers')).body.items;
  expect(vouchers).toMatchObject([{ couponId: expectedCoupon.id }]);
  expect(barcode).toHaveAccessibleName(`Barcode ${[...vouchers[0].code].join(' ')}`);
  expect(screen.getByRole('listitem')).toHaveTextContent(/20일/);
});

it('acceptance check 7: a basic member verifies before entering the card number', async () => {
  const user = await backend.createTestUser(server, { memberLevel: 'basic' });
  await renderApp(await createTestPhone(user), '/membership');

  await pressButton('Register card');
  expect(await screen.findByText('Verify your identity first')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card number')).not.toBeOnTheScreen();

  await pressButton('Verify identity');
  await userEvent.paste(await screen.findByLabelText('Name'), '김가득');
  await userEvent.paste(screen.getByLabelText('Mobile number'), '01012345678');
  await pressButton('Send code');
  const codeInput = await screen.findByLabelText('Verification code');
  await userEvent.paste(codeInput, server.smsGateway.messages[0].text.match(/\d{6}/)[0]);
  await pressButton('Continue');
  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

it('acceptance check 7: a full member goes straight to the card number', async () => {
  await renderApp(await createTestPhone(await backend.createTestUser(server)), '/membership');

  await pressButton('Register card');

  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

it('acceptance check 8: a card shows its remaining benefit and its barcode', async () => {
  const user = await backend.createTestUser(server);
  await backend.createTestMembershipCard(server, user.id, {
    number: '9410123456783450',
    totalBenefit: 100_000,
    usedBenefit: 30_000,
  });
  await renderApp(await createTestPhone(user), '/membership');

  await pressButton(/^Gold card/);

  const barcode = await screen.findByRole('img', { name: /^Barcode/ });
  expect(barcode).toHaveTextContent('9410 1234 5678 3450');
  expect(within(barcode).UNSAFE_getAllByType(Path)).not.toHaveLength(0);
  expect(screen.root).toHaveTextContent(/Total₩100,000Used₩30,000Remaining₩70,000/);
});

it('acceptance check 9: offline, the code and the cards show and paying is disabled', async () => {
  const { user, station } = await backend.createUserAndStation(server);
  await backend.createTestMembershipCard(server, user.id);
  const order = await backend.createTestOrder(user, station);
  const codeLabel = new RegExp([...order.reservationCode].join(' '));
  const phone = await createTestPhone(user);
  await renderApp(phone);
  await screen.findByLabelText(codeLabel);
  await waitFor(() => expect(phone.secureStorage.items.has('gadeuk.v1.cards')).toBe(true));
  await closeApp();
  phone.connectivity.setIsOnline(false);

  await renderApp(phone);

  expect(await screen.findByLabelText(codeLabel)).toBeOnTheScreen();
  await pressButton('Pay for fuel');
  expect(await screen.findByRole('button', { name: 'Reserve & pay' })).toBeDisabled();
  expect(screen.getByText(/^Paying needs a connection/)).toBeOnTheScreen();
  await pressButton('Back');
  await userEvent.press(await screen.findByRole('tab', { name: 'Membership' }));
  await pressButton(/^Gold card/);
  expect(await screen.findByRole('img', { name: /^Barcode/ })).toBeOnTheScreen();
});
