import type { ReactNode } from 'react';

import { SaveButton } from '@/components/molecules/SaveButton';
import { StackScreen } from '@/components/templates/StackScreen';
import { changeCallWeekdays } from '@/domain/calls/callDays';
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
    const callWeekdaysChanges = changeCallWeekdays(
      profile.callWeekdaysChanges,
      today,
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
