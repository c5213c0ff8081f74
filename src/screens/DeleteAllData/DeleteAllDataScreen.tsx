import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { TextField } from '@/components/molecules/fields/TextField';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { showToast } from '@/components/organisms/Toast';
import { StackScreen } from '@/components/templates/StackScreen';
import { formatCount } from '@/domain/format/numbers';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { deleteAllData } from '@/store/persistence/thunks';

const CONFIRMATION_TEXT = 'DELETE';

export function DeleteAllDataScreen({
  navigation,
}: RootScreenProps<'DeleteAllData'>): ReactNode {
  const dispatch = useAppDispatch();
  const calendarItemCount = useAppSelector(
    (state) => state.calendarLinks.items.length,
  );
  const [text, setText] = useState('');
  const [removeCalendarItems, setRemoveCalendarItems] = useState(false);

  async function deleteData(): Promise<void> {
    const isDeleted = await dispatch(deleteAllData({ removeCalendarItems }));
    showToast(
      isDeleted ? 'All data deleted' : 'Your data was not deleted. Try again.',
      {
        isError: !isDeleted,
      },
    );
  }

  return (
    <StackScreen
      footer={
        <Button
          disabled={text.trim().toUpperCase() !== CONFIRMATION_TEXT}
          label="Delete all data"
          onPress={deleteData}
          variant="danger"
        />
      }
      onBack={() => navigation.goBack()}
      title="Delete all data"
    >
      <Notice
        color="error"
        message="This erases your profile, conditions, calls, events, hours and payments."
        title="You cannot undo this"
      />
      <AppText color="onSurfaceVariant">
        Reminders stop, widgets clear and the app lock turns off. If you bought
        Pro, you keep it. PDFs you shared and old phone backups are not erased.
      </AppText>
      {calendarItemCount > 0 && (
        <RowGroup>
          <SwitchRow
            caption={`Daykeep added ${formatCount(calendarItemCount, 'item')} to your phone’s calendar`}
            glyph={{ color: 'teal', icon: CalendarX }}
            onChange={setRemoveCalendarItems}
            title="Remove calendar items too"
            value={removeCalendarItems}
          />
        </RowGroup>
      )}
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        onChange={setText}
        value={text}
      />
    </StackScreen>
  );
}
