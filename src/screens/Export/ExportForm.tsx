import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { TextField } from '@/components/molecules/fields/TextField';
import { Footnote } from '@/components/molecules/Footnote';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { StackScreen } from '@/components/templates/StackScreen';
import { parseText } from '@/domain/input/text';
import {
  createExportParsers,
  toExportValues,
} from '@/domain/summary/exportForm';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSave } from '@/hooks/useSave';
import { selectPresetRanges } from '@/store/pdf/selectors';
import { selectProfile, selectToday } from '@/store/selectors';
import { updateProfile } from '@/store/slices/profile';

import { EntryCounts } from './EntryCounts';
import { RangeFields } from './RangeFields';
import { useExport } from './useExport';

export function ExportForm(frameProps: {
  onBack: () => void;
  title: string;
}): ReactNode {
  const today = useAppSelector(selectToday);
  const profile = useAppSelector(selectProfile);
  const { wholeTerm } = useAppSelector(selectPresetRanges);
  const save = useSave();
  const { isBusy, startExport } = useExport();
  const [includesNotes, setIncludesNotes] = useState(false);
  const form = useParsedForm(
    toExportValues(profile, wholeTerm),
    createExportParsers(today),
  );
  const { from, to } = form.validFields;
  const range = from && to ? { from, to } : null;

  /** The screen has no Save button, so valid text is stored as it is typed. */
  function changeProfileText(
    name: 'caseNumber' | 'fullName',
    text: string,
  ): void {
    form.setValue(name, text);
    const parsedText = parseText(text);
    if (parsedText.isValid) {
      void save([updateProfile({ [name]: parsedText.value })]);
    }
  }

  return (
    <StackScreen
      {...frameProps}
      footer={
        <Button
          busy={isBusy}
          disabled={form.result === null}
          icon={Share}
          label={isBusy ? 'Creating PDF' : 'Create PDF'}
          onPress={() => range && startExport({ includesNotes, range })}
        />
      }
    >
      <AppText color="onSurfaceVariant">
        A summary of your records to print or give to your lawyer.
      </AppText>
      <RangeFields form={form} />
      <TextField
        {...form.getFieldProps('fullName', 'caseNumber')}
        autoCapitalize="words"
        autoCorrect={false}
        label="Name (optional)"
        onChange={(text) => changeProfileText('fullName', text)}
      />
      <TextField
        {...form.getFieldProps('caseNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        label="Case number (optional)"
        onChange={(text) => changeProfileText('caseNumber', text)}
      />
      <RowGroup>
        <SwitchRow
          caption="They may hold private details"
          glyph={{ color: 'violet', icon: NotebookPen }}
          onChange={setIncludesNotes}
          title="Include my notes"
          value={includesNotes}
        />
      </RowGroup>
      <Section title="In this PDF">
        {range ? (
          <EntryCounts {...range} />
        ) : (
          <AppText color="onSurfaceVariant">
            Fix the dates above to see what is included.
          </AppText>
        )}
      </Section>
      <Footnote>
        The PDF is made on this phone, and you choose who gets it. Every page
        says that it is a personal record, not an official document.
      </Footnote>
    </StackScreen>
  );
}
