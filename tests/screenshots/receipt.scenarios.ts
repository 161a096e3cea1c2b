import { loseRequest, refuseRequest } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { expect, type Page, type Route } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { completeTestOrder, createTestOrder, getTestOrder } from '../support/order-fixtures';
import { captureState } from './support/capture-state';

async function captureReceipt(page: Page, outcomeLabel: string, name: string) {
  await page.getByRole('button', { name: outcomeLabel }).first().click();
  await expect(page.getByRole('heading', { name: outcomeLabel })).toBeVisible();
  await captureState(page, name);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('receipt from loading to captured', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('yeoksam-self');
  const order = await createTestOrder(user, station, { pointsToRedeem: 1_000 });
  const pausedCapture = server.paymentGateway.faults.pauseNextCall('capturePayment', 'before');
  await completeTestOrder(station, order);
  await page.route(`${server.url}/orders/*`, () => {});
  await phone.openApp(`/receipt/${order.id}`, { user });
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await captureState(page, 'receipt-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Charging')).toBeVisible();
  await captureState(page, 'receipt-capture-pending');

  (await pausedCapture).resumeCall();
  await expect(page.getByText('Released', { exact: true })).toBeVisible();
  await captureState(page, 'receipt-captured');
  await page.getByText('Address').scrollIntoViewIfNeeded();
  await captureState(page, 'receipt-details');
});

test('receipts without an ordinary charge', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('attended');
  async function completeOrder(litres: number, expectedPaymentStatus: string) {
    const order = await createTestOrder(user, station, { fullTank: true });
    await completeTestOrder(station, order, { litres });
    await expect
      .poll(() => getTestOrder(user, order))
      .toMatchObject({ paymentStatus: expectedPaymentStatus });
    return order;
  }
  await createTestOrder(user, station);
  server.clock.advanceSeconds(31 * 60);
  await user.api.post(`/orders/${(await createTestOrder(user, station)).id}/cancel`);
  await completeOrder(0, 'voided');
  const refundedOrder = await completeOrder(110, 'captured');
  await server.operator.post(`/operator/orders/${refundedOrder.id}/refund`, {
    reason: 'Wrong pump',
  });
  server.paymentGateway.faults.failNextCall('capturePayment', refuseRequest);
  const writtenOffOrder = await completeOrder(20, 'captureFailed');
  await server.operator.post(`/operator/orders/${writtenOffOrder.id}/write-off`, {
    reason: 'Closed card',
  });
  server.paymentGateway.faults.failNextCall('capturePayment', refuseRequest);
  await completeOrder(40, 'captureFailed');

  await phone.openApp('/history', { user });
  await expect(page.getByText('Payment failed')).toBeVisible();
  await captureState(page, 'history-outcomes');
  await captureReceipt(page, 'Payment failed', 'receipt-capture-failed');
  await captureReceipt(page, 'Not charged', 'receipt-written-off');
  await captureReceipt(page, 'Refunded', 'receipt-refunded');
  await captureReceipt(page, 'No fuel pumped', 'receipt-zero-litres');
  await captureReceipt(page, 'Cancelled', 'receipt-cancelled');
  await captureReceipt(page, 'Expired', 'receipt-expired');
});

test('7-digit monthly total and pending refund', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('attended');
  async function completeLargestOrder() {
    const order = await createTestOrder(user, station, { requestedAmount: 300_000 });
    await completeTestOrder(station, order, { litres: 180 });
    await expect.poll(() => getTestOrder(user, order)).toMatchObject({ paymentStatus: 'captured' });
    return order;
  }
  for (let orderCount = 0; orderCount < 4; orderCount += 1) await completeLargestOrder();
  const { id } = await completeLargestOrder();
  server.paymentGateway.faults.selectFault = () => loseRequest;
  await server.operator.post(`/operator/orders/${id}/refund`, { reason: 'Wrong pump' });

  await phone.openApp('/history', { user });
  await expect(page.getByText('Refund pending')).toBeVisible();
  await captureState(page, 'history-large-total');
  await captureReceipt(page, 'Refund pending', 'receipt-refund-pending');
});

test('history with paging and a failed export', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const nextPageRoute = new Promise<Route>((resolve) => page.route(/\/orders\?cursor/, resolve));
  await phone.openApp('/history', { user });
  await expect(page.getByRole('button', { name: 'Export CSV' }).first()).toBeVisible();
  await captureState(page, 'history');

  await page.route(/\/orders\/export/, (route) => route.abort());
  await page.getByRole('button', { name: 'Export CSV' }).first().click();
  await expect(page.getByText("We couldn't export")).toBeVisible();
  await captureState(page, 'history-export-failed');

  await page.getByLabel('Fill-up history').getByLabel('Loading').scrollIntoViewIfNeeded();
  await captureState(page, 'history-next-page-loading');
  await page.route(/\/orders(\?|$)/, (route) => route.abort());
  await (await nextPageRoute).abort();
  await page.getByText("We couldn't load more").scrollIntoViewIfNeeded();
  await captureState(page, 'history-next-page-failed');
});
