import { useState, type ReactNode } from 'react';

import { ChipGroup } from '@/components/molecules/ChipGroup';
import { FieldPair } from '@/components/molecules/fields/FieldPair';
import { DateField } from '@/components/organisms/DateField';
import { toDateInput } from '@/domain/input/date';
import { RANGE_PRESETS, type RangePreset } from '@/domain/summary/dateRange';
import type { ExportValues, ParsedExport } from '@/domain/summary/exportForm';
import { useAppSelector } from '@/hooks/store';
import type { Form } from '@/hooks/useParsedForm';
import { selectPresetRanges } from '@/store/pdf/selectors';
import { selectToday } from '@/store/selectors';

const PRESET_LABELS: Record<RangePreset, string> = {
  last90Days: 'Last 90 days',
  lastMonth: 'Last month',
  wholeTerm: 'Whole term',
};

export function RangeFields({
  form,
}: {
  form: Form<ExportValues, ParsedExport>;
}): ReactNode {
  const today = useAppSelector(selectToday);
  const ranges = useAppSelector(selectPresetRanges);
  // Two presets can have the same dates, so the chosen one is matched first.
  const [chosenPreset, setChosenPreset] = useState<RangePreset>('wholeTerm');
  const { from, to } = form.validFields;
  const matchingPreset = [chosenPreset, ...RANGE_PRESETS].find(
    (preset) => ranges[preset].from === from && ranges[preset].to === to,
  );

  function applyPreset(preset: RangePreset): void {
    setChosenPreset(preset);
    form.setValue('from', toDateInput(ranges[preset].from));
    form.setValue('to', toDateInput(ranges[preset].to));
  }

  return (
    <>
      <ChipGroup
        getOptionLabel={(preset) => PRESET_LABELS[preset]}
        label="Date range"
        onChange={applyPreset}
        options={RANGE_PRESETS}
        value={matchingPreset ?? null}
      />
      <FieldPair>
        <DateField
          {...form.getFieldProps('from', 'to')}
          label="First day"
          maxDate={today}
          today={today}
        />
        <DateField
          {...form.getFieldProps('to')}
          label="Last day"
          maxDate={today}
          today={today}
        />
      </FieldPair>
    </>
  );
}
