import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import { updateSettings } from '@/store/slices/settings';

export function ShowDetailsRow(): ReactNode {
  const isOn = useAppSelector((state) => state.settings.showDetails);
  const save = useSave();
  return (
    <SwitchRow
      caption={
        isOn
          ? 'Reminders and widgets show titles and places'
          : 'Reminders and widgets just say “Appointment”'
      }
      glyph={{ color: 'violet', icon: Eye }}
      onChange={(showDetails) => save([updateSettings({ showDetails })])}
      title="Show details"
      value={isOn}
    />
  );
}
