import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { TextField } from '@/components/molecules/fields/TextField';
import { TimeField } from '@/components/molecules/fields/TimeField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SaveButton } from '@/components/molecules/SaveButton';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { StackScreen } from '@/components/templates/StackScreen';
import {
  changeCallWeekdays,
  FIRST_EFFECTIVE_DATE,
} from '@/domain/calls/callDays';
import { acceptValue } from '@/domain/input/parseResult';
import { parseConditionLines } from '@/domain/input/text';
import { parseTime, toTimeInput } from '@/domain/input/time';
import {
  createProfileFormValues,
  PROFILE_PARSERS,
} from '@/domain/profile/profileForm';
import { createConditions } from '@/domain/records/condition';
import { EMPTY_PROFILE } from '@/domain/records/profile';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { ALL_WEEKDAYS } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useNewId } from '@/hooks/useNewId';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import type { RootScreenProps } from '@/navigation/routes';
import { requestNotificationPermission } from '@/store/reminders/permission';
import { selectClock } from '@/store/selectors';
import { saveConditions } from '@/store/slices/conditions';
import { updateProfile } from '@/store/slices/profile';
import { updateSettings } from '@/store/slices/settings';

import { ProfileFields } from './ProfileFields';

export function SetupScreen({
  navigation,
}: RootScreenProps<'Setup'>): ReactNode {
  const dispatch = useAppDispatch();
  const { now, uses24HourClock } = useAppSelector(selectClock);
  const idPrefix = useNewId();
  const initialValues = {
    ...createProfileFormValues(EMPTY_PROFILE, ALL_WEEKDAYS),
    conditions: '',
    isReminderOn: false,
    reminderTime: toTimeInput(
      DEFAULT_SETTINGS.dailyReminderTime,
      uses24HourClock,
    ),
  };
  const form = useParsedForm(initialValues, {
    ...PROFILE_PARSERS,
    conditions: (values) => parseConditionLines(values.conditions),
    reminderTime: (values) =>
      values.isReminderOn && values.callWeekdays.length > 0
        ? parseTime(values.reminderTime, uses24HourClock)
        : acceptValue<string | null>(null),
  });
  const saveForm = useScreenForm(form);

  async function finishSetup(
    draft: NonNullable<typeof form.result>,
  ): Promise<void> {
    const { callWeekdays, conditions, reminderTime, ...fields } = draft;
    const callWeekdaysChanges = changeCallWeekdays(
      [],
      FIRST_EFFECTIVE_DATE,
      callWeekdays,
    );
    const reminderSettings =
      reminderTime === null
        ? {}
        : { dailyReminderOn: true, dailyReminderTime: reminderTime };
    await saveForm([
      saveConditions(createConditions(conditions, idPrefix, true)),
      updateSettings(reminderSettings),
      updateProfile({ ...fields, callWeekdaysChanges, createdAt: now }),
    ]);
    if (reminderTime !== null) {
      await dispatch(requestNotificationPermission());
    }
  }

  return (
    <StackScreen
      footer={
        <SaveButton label="Finish" onSave={finishSetup} result={form.result} />
      }
      onBack={() => navigation.goBack()}
      title="Set up"
    >
      <AppText color="onSurfaceVariant">
        Fill in what you know and skip the rest. You can change it all later in
        Settings.
      </AppText>
      <ProfileFields form={form}>
        <RowGroup>
          <SwitchRow
            caption="A reminder on each call day"
            glyph={{ color: 'warning', icon: Bell }}
            onChange={(isOn) => form.setValue('isReminderOn', isOn)}
            title="Daily call reminder"
            value={form.values.isReminderOn}
          />
        </RowGroup>
        {form.values.isReminderOn && (
          <TimeField
            {...form.getFieldProps('reminderTime')}
            label="Reminder time"
            uses24HourClock={uses24HourClock}
          />
        )}
      </ProfileFields>
      <Section title="Your rules">
        <TextField
          {...form.getFieldProps('conditions')}
          hint="One on each line. You can paste a list."
          label="Conditions"
          multiline
        />
      </Section>
    </StackScreen>
  );
}
