import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createExpiringCoupon, publishEventFor } from './support/inbox-fixtures';
import { createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

describe('the inbox', () => {
  it("opens from Home's bell", async () => {
    const user = await backend.createTestUser(server);
    await createExpiringCoupon(user);
    await renderApp(await createTestPhone(user));

    await userEvent.press(await screen.findByLabelText('Notifications, 1 unread'));

    expect(await screen.findByText('새해 쿠폰 is valid until 11 Jan.')).toBeOnTheScreen();
  });

  it("opens an item's event and marks only that item as read", async () => {
    const user = await backend.createTestUser(server);
    await createExpiringCoupon(user);
    await publishEventFor(user);
    await renderApp(await createTestPhone(user), '/notifications');

    await userEvent.press(await screen.findByText('(광고) 새해 첫 주유'));

    expect(await screen.findByText('참여하고 선물을 받아요.')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await user.api.get('/notifications')).body.unreadCount).toBe(1),
    );
  });

  it('removes the presented notifications after "Mark all as read"', async () => {
    const user = await backend.createTestUser(server);
    await createExpiringCoupon(user);
    const phone = await createTestPhone(user);
    await renderApp(phone, '/notifications');
    await waitFor(() => expect(phone.notifications.presented).toHaveLength(1));

    await userEvent.press(screen.getByLabelText('Mark all as read'));

    await waitFor(() => expect(phone.notifications.presented).toEqual([]));
  });
});

describe('the permission', () => {
  it('is requested from the reminder banner below the code', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    const order = await backend.createTestOrder(user, station);
    const phone = await createTestPhone(user);
    phone.notifications.permission = 'requestable';
    await renderApp(phone, `/reservation/${order.id}`);

    await userEvent.press(await screen.findByText('Remind me'));

    await waitFor(() => expect(phone.notifications.scheduled.has('code')).toBe(true));
  });

  it("leads to the system's Settings when it is blocked", async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    phone.notifications.permission = 'blocked';
    await renderApp(phone, '/settings/notifications');

    await userEvent.press(await screen.findByText('Settings'));

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

it('cancels the reminders when the switch is turned off', async () => {
  const phone = await createTestPhone(await backend.createTestUser(server));
  await renderApp(phone, '/settings/notifications');
  await waitFor(() => expect(phone.notifications.scheduled.size).toBe(1));

  fireEvent(screen.getByLabelText('Show notifications'), 'valueChange', false);

  await waitFor(() => expect(phone.notifications.scheduled.size).toBe(0));
});

describe('the widget setting', () => {
  it('updates the preview and the widget', async () => {
    const user = await backend.createTestUser(server);
    await backend.createTestMembershipCard(server, user.id, { usedBenefit: 30_000 });
    const phone = await createTestPhone(user);
    await renderApp(phone, '/settings/widget');

    await userEvent.press(await screen.findByText('Benefits'));

    expect(
      await screen.findByLabelText(/^Widget preview: Benefit left, ₩70,000/),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(phone.widget.timeline.content).toMatchObject({ headline: '₩70,000', progress: 0.7 }),
    );
  });

  it('rolls back when it cannot be saved', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    await renderApp(phone, '/settings/widget');
    const benefitsOption = await screen.findByText('Benefits');
    phone.connectivity.setIsOnline(false);

    await userEvent.press(benefitsOption);

    expect(await screen.findByText("Your change wasn't saved")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Reservation number/ })).toBeChecked();
  });
});
