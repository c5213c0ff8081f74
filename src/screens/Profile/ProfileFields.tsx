import Palette from 'lucide-react-native/icons/palette';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';

import { ChipGroup } from '@/components/molecules/ChipGroup';
import { FieldPair } from '@/components/molecules/fields/FieldPair';
import { TextField } from '@/components/molecules/fields/TextField';
import { WeekdayField } from '@/components/molecules/fields/WeekdayField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { DateField } from '@/components/organisms/DateField';
import type {
  ProfileDraft,
  ProfileFormValues,
} from '@/domain/profile/profileForm';
import {
  SUPERVISION_TYPE_LABELS,
  SUPERVISION_TYPES,
} from '@/domain/records/profile';
import { ALL_WEEKDAYS } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import type { Form } from '@/hooks/useParsedForm';
import { selectToday } from '@/store/selectors';

interface Props {
  /** More fields for someone who has a test line. */
  children?: ReactNode;
  form: Pick<
    Form<ProfileFormValues, ProfileDraft>,
    'errors' | 'getFieldProps' | 'setValue' | 'values'
  >;
}

export function ProfileFields({ children, form }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const { errors, getFieldProps, setValue, values } = form;
  const hasTestLine = values.callWeekdays.length > 0;
  // An invalid field disables Save, so it stays visible.
  const hasTestLineError = Boolean(
    errors.colorAssigned ?? errors.testLinePhone ?? errors.testLineNote,
  );
  const [lastWeekdays, setLastWeekdays] = useState(ALL_WEEKDAYS);

  function toggleTestLine(isOn: boolean): void {
    if (!isOn) {
      setLastWeekdays(values.callWeekdays);
    }
    setValue('callWeekdays', isOn ? lastWeekdays : []);
  }

  return (
    <>
      <Section title="Your term">
        <ChipGroup
          getOptionLabel={(type) => SUPERVISION_TYPE_LABELS[type]}
          label="Supervision type"
          onChange={(type) =>
            setValue('type', type === values.type ? null : type)
          }
          options={SUPERVISION_TYPES}
          value={values.type}
        />
        <FieldPair>
          <DateField
            {...getFieldProps('startDate', 'endDate')}
            label="Start date"
            today={today}
          />
          <DateField
            {...getFieldProps('endDate', 'requiredServiceHours')}
            label="End date"
            today={today}
          />
        </FieldPair>
        <TextField
          {...getFieldProps('requiredServiceHours')}
          icon={Timer}
          keyboardType="decimal-pad"
          label="Required service hours"
          placeholder="None"
        />
      </Section>
      <Section title="Test line">
        <RowGroup>
          <SwitchRow
            caption="A number you call to hear if you must test"
            glyph={{ color: 'success', icon: Phone }}
            onChange={toggleTestLine}
            title="I call a test line"
            value={hasTestLine}
          />
        </RowGroup>
        {(hasTestLine || hasTestLineError) && (
          <>
            <WeekdayField
              {...getFieldProps('callWeekdays')}
              label="Call days"
            />
            <FieldPair>
              <TextField
                {...getFieldProps('colorAssigned', 'testLinePhone')}
                autoCapitalize="words"
                icon={Palette}
                label="Your color"
              />
              <TextField
                {...getFieldProps('testLinePhone', 'testLineNote')}
                keyboardType="phone-pad"
                label="Phone number"
              />
            </FieldPair>
            <TextField
              {...getFieldProps('testLineNote')}
              label="Test line note"
              multiline
              placeholder="When to call, your PIN, site hours"
            />
          </>
        )}
        {hasTestLine && children}
      </Section>
    </>
  );
}
