import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/molecules/DeleteButton';
import { TextField } from '@/components/molecules/fields/TextField';
import { SaveButton } from '@/components/molecules/SaveButton';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet';
import { acceptValue, rejectInput } from '@/domain/input/parseResult';
import { parseConditionLines } from '@/domain/input/text';
import { createConditions, type Condition } from '@/domain/records/condition';
import { useConfirm } from '@/hooks/useConfirm';
import { useNewId } from '@/hooks/useNewId';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSheetForm } from '@/hooks/useSheetForm';
import { deleteCondition, saveConditions } from '@/store/slices/conditions';

interface Props {
  onClose: () => void;
  original: Condition | undefined;
}

export function ConditionSheet({ onClose, original }: Props): ReactNode {
  const { confirmDelete } = useConfirm();
  const idPrefix = useNewId();
  const form = useParsedForm(
    { lines: original?.text ?? '', tracked: original?.tracked ?? true },
    {
      lines: (values) => {
        if (values.lines === original?.text) {
          return acceptValue([original.text]);
        }
        const lines = parseConditionLines(values.lines);
        return lines.isValid && lines.value.length === 0
          ? rejectInput('Enter a condition.')
          : lines;
      },
    },
  );
  const { requestClose, saveForm } = useSheetForm(form, onClose);

  function saveLines({ lines }: { lines: string[] }): Promise<boolean> {
    const conditions = createConditions(
      lines,
      idPrefix,
      form.values.tracked,
    ).map((condition, index) =>
      original && index === 0 ? { ...condition, id: original.id } : condition,
    );
    return saveForm([saveConditions(conditions)]);
  }

  async function requestDelete({ id }: Condition): Promise<void> {
    if (await confirmDelete('condition')) {
      await saveForm([deleteCondition(id)], 'Deleted');
    }
  }

  return (
    <Sheet
      footer={<SaveButton onSave={saveLines} result={form.result} />}
      onClose={requestClose}
      subtitle={
        original ? undefined : 'One on each line. You can paste a list.'
      }
      title={original ? 'Edit condition' : 'Add conditions'}
    >
      <TextField {...form.getFieldProps('lines')} label="Condition" multiline />
      <SwitchRow
        caption="Shows on Progress and in your PDF"
        onChange={(isOn) => form.setValue('tracked', isOn)}
        title="Tracked"
        value={form.values.tracked}
      />
      {original && <DeleteButton onPress={() => requestDelete(original)} />}
    </Sheet>
  );
}
