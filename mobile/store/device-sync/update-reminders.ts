import { buildCodeReminder, buildDormancyReminder, type Reminder } from '@/utils/reminders';
import { selectActiveOrder } from '../active-order';
import type { AppThunk } from '../root-reducer';
import { getServerTime } from '../server-time';
import { convertToPhoneTime, getTranslator } from './phone-context';

function replaceReminder(id: string, reminder: Reminder | undefined): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { notifications } }) => {
    if (!reminder) return notifications.removeNotification(id);
    const { time, ...content } = reminder;
    // A reminder that is due has been presented, and stays in the notification centre.
    if (time <= getServerTime(getState())) return;
    await notifications.scheduleNotification(
      { id, ...content },
      convertToPhoneTime(getState(), time),
    );
  };
}

export function updateReminders(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const t = getTranslator(state);
    const order = selectActiveOrder(state);
    const hasCode = isEnabled && order?.status === 'reserved';
    await dispatch(replaceReminder('code', hasCode ? buildCodeReminder(order, t) : undefined));

    // A session expires after 90 idle days, so the dormancy reminder has to outlive the cached user.
    const { user } = state.offlineCache;
    if (!user) return;
    const dormancyReminder = buildDormancyReminder(new Date(user.lastActiveAt), t);
    await dispatch(replaceReminder('dormancy', isEnabled ? dormancyReminder : undefined));
  };
}
