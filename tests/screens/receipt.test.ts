import { refuseRequest } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/phone-events';
import { createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

/** 30 litres for 42,800 won, with a discount of each source. Its capture is still pending. */
async function createCompletedOrder(completion = {}) {
  const { user, station } = await backend.createUserAndStation(server);
  await backend.createTestMembershipCard(server, user.id);
  await backend.createTestCoupon(server, user.id);
  await backend.grantTestPoints(server, user.id, 1_000);
  const order = await backend.createTestOrder(user, station, { pointsToRedeem: 1_000 });
  await backend.completeTestOrder(station, order, completion);
  return { user, station, order, phone: await createTestPhone(user) };
}

const getTimeline = () => screen.getByLabelText('Payment progress');
const failRequest = () => Promise.reject(new TypeError('Network request failed'));

describe('Receipt', () => {
  it('shows the volume, the savings, the VAT and the seller', async () => {
    const { order, phone } = await createCompletedOrder();

    await renderApp(phone, `/receipt/${order.id}`);

    expect(await screen.findByText('30.000 L × ₩1,650')).toBeOnTheScreen();
    expect(screen.getByText('You saved ₩5,700')).toBeOnTheScreen();
    expect(screen.getByText('+214 points')).toBeOnTheScreen();
    expect(screen.getByText('includes ₩3,891 VAT')).toBeOnTheScreen();
    expect(screen.getByText('123-45-67890')).toBeOnTheScreen();
  });

  it('updates the timeline when the gateway confirms the capture', async () => {
    const { order, phone } = await createCompletedOrder();
    await renderApp(phone, `/receipt/${order.id}`);
    await screen.findByText('Charging');

    await server.runJobs();

    await screen.findByText('Released');
    expect(getTimeline()).toHaveTextContent(/Held.*₩50,000.*Charged.*₩42,800.*Released.*₩7,200/);
  });

  it('shows the whole authorization as voided after zero litres', async () => {
    const { order, phone } = await createCompletedOrder({ litres: 0 });
    await server.runJobs();

    await renderApp(phone, `/receipt/${order.id}`);

    await screen.findByRole('heading', { name: 'No fuel pumped' });
    expect(getTimeline()).toHaveTextContent(/Held.*₩50,000.*Released.*₩50,000/);
  });

  it('leads from a failed capture to support', async () => {
    const { order, phone } = await createCompletedOrder();
    server.paymentGateway.faults.failNextCall('capturePayment', refuseRequest);
    await server.runJobs();
    await renderApp(phone, `/receipt/${order.id}`);

    await pressButton('Contact support');

    expect(await screen.findByText('Call us')).toBeOnTheScreen();
  });

  it('shares the receipt as text', async () => {
    const { order, phone } = await createCompletedOrder();
    await server.runJobs();
    await renderApp(phone, `/receipt/${order.id}`);

    await pressButton('Share receipt');

    expect(phone.sharing.texts[0]).toContain(
      [
        'Gasoline (30.000 L × ₩1,650): ₩49,500',
        'Gold card: −₩1,800',
        '새해 쿠폰: −₩3,000',
        'Points: −₩1,000',
        'Member-only: −₩900',
        'Charged (includes ₩3,891 VAT): ₩42,800',
      ].join('\n'),
    );
  });

  it('opens Home on Done', async () => {
    const { order, phone } = await createCompletedOrder();
    await renderApp(phone, `/receipt/${order.id}`);

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('History', () => {
  it('opens a listed receipt while offline', async () => {
    const { phone } = await createCompletedOrder();
    await renderApp(phone, '/history');
    const row = await screen.findByText('8 Jan · 30.0 L');
    phone.connectivity.setIsOnline(false);

    await userEvent.press(row);

    expect(await screen.findByText('30.000 L × ₩1,650')).toBeOnTheScreen();
  });

  it('shows a void that was confirmed while its receipt was open', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    const order = await backend.createTestOrder(user, station);
    await user.api.post(`/orders/${order.id}/cancel`);
    await renderApp(await createTestPhone(user), '/history');
    await userEvent.press(await screen.findByText('8 Jan · Releasing hold'));
    await server.runJobs();
    await screen.findByText('Released');

    await pressButton('Done');

    expect(await screen.findByText('8 Jan · Hold released')).toBeOnTheScreen();
  });

  it('shows the totals of the month selected in the chart', async () => {
    const { phone } = await createCompletedOrder();
    server.clock.setTime('2027-02-10T00:00:00Z');
    await renderApp(phone, '/history');
    await screen.findByText('Spent in February');

    await userEvent.press(screen.getByLabelText('January: ₩42,800 spent, ₩5,700 saved'));

    expect(await screen.findByText('Spent in January')).toBeOnTheScreen();
  });

  it('loads the next page when a failed request for it is retried', async () => {
    const { user, station, phone } = await createCompletedOrder();
    await backend.completeTestOrder(station, await backend.createTestOrder(user, station), {
      litres: 20,
    });
    const requestOneItem = (request: Request) => {
      const url = new URL(request.url);
      if (url.pathname === '/orders') url.searchParams.set('limit', '1');
      return backend.nodeFetch(url.href, { headers: request.headers });
    };
    phone.handleRequest = (request) =>
      request.url.includes('cursor') ? failRequest() : requestOneItem(request);
    await renderApp(phone, '/history');
    fireEvent(await screen.findByText('8 Jan · 20.0 L'), 'endReached');
    await screen.findByText("We couldn't load more");

    phone.handleRequest = requestOneItem;
    await userEvent.press(screen.getAllByText('Try again').at(-1)!);

    expect(await screen.findByText('8 Jan · 30.0 L')).toBeOnTheScreen();
  });

  it("shares a month's receipts as a CSV file with one byte order mark", async () => {
    const { phone } = await createCompletedOrder();
    await renderApp(phone, '/history');

    await userEvent.press(await screen.findByLabelText('Export CSV for January'));

    await waitFor(() =>
      expect(phone.sharing.files).toEqual([
        {
          name: 'gadeuk-receipts-2027-01.csv',
          mimeType: 'text/csv',
          content: expect.stringMatching(/^\uFEFF"Date",.*역삼셀프주유소.*,42800,/s),
        },
      ]),
    );
  });

  it('reports an export that failed', async () => {
    const { phone } = await createCompletedOrder();
    await renderApp(phone, '/history');
    const exportButton = await screen.findByLabelText('Export CSV for January');
    phone.handleRequest = failRequest;

    await userEvent.press(exportButton);

    expect(await screen.findByText(/We couldn't export these receipts/)).toBeOnTheScreen();
  });
});
