import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { Divider } from '@/components/atoms/Divider';
import { Stack } from '@/components/atoms/Stack';
import { PAYMENT_GLYPH, SERVICE_HOURS_GLYPH } from '@/components/glyphs';
import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/organisms/Sheet';

export function AddSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();

  function openEditor(
    name: 'EventEditor' | 'PaymentEditor' | 'ServiceEntryEditor',
  ): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet onClose={onClose} title="What are you adding?">
      <Stack>
        <ListRow
          caption="Check-in, court, treatment, class or report"
          glyph={{ color: 'accent', icon: CalendarPlus }}
          onPress={() => openEditor('EventEditor')}
          title="Event"
        />
        <Divider />
        <ListRow
          caption="Community service you have done"
          glyph={SERVICE_HOURS_GLYPH}
          onPress={() => openEditor('ServiceEntryEditor')}
          title="Service hours"
        />
        <Divider />
        <ListRow
          caption="Restitution, fines, fees or court costs"
          glyph={PAYMENT_GLYPH}
          onPress={() => openEditor('PaymentEditor')}
          title="Payment"
        />
      </Stack>
    </Sheet>
  );
}
