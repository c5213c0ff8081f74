import PencilOff from 'lucide-react-native/icons/pencil-off';
import Trash from 'lucide-react-native/icons/trash';

import { useShowDialog } from '@/components/organisms/Dialog';

interface Confirmations {
  /** `recordName` completes "Delete this ...?". */
  confirmDelete: (recordName: string) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
}

export function useConfirm(): Confirmations {
  const showDialog = useShowDialog();
  return {
    confirmDelete: async (recordName) =>
      (await showDialog({
        actions: [{ label: 'Delete', value: true, variant: 'danger' }],
        glyph: { color: 'error', icon: Trash },
        message: 'You cannot undo this.',
        title: `Delete this ${recordName}?`,
      })) ?? false,
    confirmDiscard: async () =>
      (await showDialog({
        actions: [{ label: 'Discard', value: true, variant: 'danger' }],
        cancelLabel: 'Keep editing',
        glyph: { color: 'warning', icon: PencilOff },
        message: 'Your changes have not been saved.',
        title: 'Discard changes?',
      })) ?? false,
  };
}
