import type { ReactNode } from 'react';

import { SaveButton } from '@/components/molecules/SaveButton';
import { StackScreen } from '@/components/templates/StackScreen';
import {
  changeCallWeekdays,
  FIRST_EFFECTIVE_DATE,
} from '@/domain/calls/callDays';
import {
  createProfileFormValues,
  PROFILE_PARSERS,
  type ProfileDraft,
} from '@/domain/profile/profileForm';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import type { RootScreenProps } from '@/navigation/routes';
import {
  selectCallsByDate,
  selectCallWeekdays,
  selectProfile,
  selectToday,
} from '@/store/selectors';
import { updateProfile } from '@/store/slices/profile';

import { ProfileFields } from './ProfileFields';

export function ProfileEditorScreen({
  navigation,
}: RootScreenProps<'ProfileEditor'>): ReactNode {
  const profile = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  const callsByDate = useAppSelector(selectCallsByDate);
  const currentWeekdays = useAppSelector(selectCallWeekdays);
  const form = useParsedForm(
    createProfileFormValues(profile, currentWeekdays),
    PROFILE_PARSERS,
  );
  const saveForm = useScreenForm(form);

  function saveProfile({
    callWeekdays,
    ...fields
  }: ProfileDraft): Promise<boolean> {
    // Without a logged call there is no history to preserve, as at setup.
    const effectiveDate =
      Object.keys(callsByDate).length > 0 ? today : FIRST_EFFECTIVE_DATE;
    const callWeekdaysChanges = changeCallWeekdays(
      profile.callWeekdaysChanges,
      effectiveDate,
      callWeekdays,
    );
    return saveForm([updateProfile({ ...fields, callWeekdaysChanges })]);
  }

  return (
    <StackScreen
      footer={<SaveButton onSave={saveProfile} result={form.result} />}
      onBack={() => navigation.goBack()}
      title="Profile"
    >
      <ProfileFields form={form} />
    </StackScreen>
  );
}
