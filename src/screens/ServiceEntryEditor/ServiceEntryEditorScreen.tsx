import Building from 'lucide-react-native/icons/building';
import { useMemo, useState, type ReactNode } from 'react';

import { HoursField } from '@/components/molecules/fields/HoursField';
import { TextField } from '@/components/molecules/fields/TextField';
import { SaveButton } from '@/components/molecules/SaveButton';
import { DateField } from '@/components/organisms/DateField';
import { StackScreen } from '@/components/templates/StackScreen';
import { getSuggestions, listRecentValues } from '@/domain/search';
import {
  createServiceEntryFormValues,
  createServiceEntryParsers,
} from '@/domain/serviceEntries/serviceEntryForm';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useNewId } from '@/hooks/useNewId';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import type { RootScreenProps } from '@/navigation/routes';
import { selectNow, selectServiceEntries } from '@/store/selectors';
import {
  deleteServiceEntries,
  saveServiceEntries,
} from '@/store/slices/serviceEntries';

export function ServiceEntryEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ServiceEntryEditor'>): ReactNode {
  const { confirmDelete } = useConfirm();
  const now = useAppSelector(selectNow);
  const today = getDate(now);
  const [entries] = useState(useAppSelector(selectServiceEntries));
  const original = entries.find(({ id }) => id === route.params?.entryId);
  const newId = useNewId();
  const { createdAt, id } = original ?? { createdAt: now, id: newId };
  const recentOrganizations = useMemo(
    () => listRecentValues(entries.map(({ organization }) => organization)),
    [entries],
  );

  const form = useParsedForm(
    createServiceEntryFormValues(original, today),
    createServiceEntryParsers(original, today),
  );
  const saveForm = useScreenForm(form);

  async function requestDelete(): Promise<void> {
    if (await confirmDelete('entry')) {
      await saveForm([deleteServiceEntries([id])], 'Deleted');
    }
  }

  return (
    <StackScreen
      footer={
        <SaveButton
          onSave={(fields) =>
            saveForm([saveServiceEntries([{ ...fields, createdAt, id }])])
          }
          result={form.result}
        />
      }
      onBack={() => navigation.goBack()}
      onDelete={original && requestDelete}
      title={original ? 'Edit hours' : 'Service hours'}
    >
      <HoursField {...form.getFieldProps('hours', 'date')} label="Hours" />
      <DateField
        {...form.getFieldProps('date', 'organization')}
        label="Date"
        maxDate={today}
        today={today}
      />
      <TextField
        {...form.getFieldProps('organization', 'notes')}
        autoCapitalize="words"
        icon={Building}
        label="Organization"
        suggestions={getSuggestions(
          recentOrganizations,
          form.values.organization,
        )}
      />
      <TextField
        {...form.getFieldProps('notes')}
        label="Notes"
        multiline
        placeholder="Who signed your sheet"
      />
    </StackScreen>
  );
}
