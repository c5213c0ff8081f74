import type { Settings } from '@/domain/records/settings';
import { useAppDispatch } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import { requestNotificationPermission } from '@/store/reminders/permission';
import { updateSettings } from '@/store/slices/settings';

type SaveReminderSettings = (
  change: Partial<Settings>,
  isTurningOn: boolean,
) => Promise<void>;

/** Saves a reminder switch, and asks for permission when it was turned on. */
export function useSaveReminderSettings(): SaveReminderSettings {
  const dispatch = useAppDispatch();
  const save = useSave();
  return async (change, isTurningOn) => {
    await save([updateSettings(change)]);
    if (isTurningOn) {
      await dispatch(requestNotificationPermission());
    }
  };
}
