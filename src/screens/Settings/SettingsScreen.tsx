import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ProBadge } from '@/components/atoms/ProBadge';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAppSelector } from '@/hooks/store';
import type { TabScreenProps } from '@/navigation/routes';
import { selectIsPro } from '@/store/selectors';

import { AppLockRow } from './AppLockRow';
import { ProfileSection } from './ProfileSection';
import { ProRow } from './ProRow';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactNode {
  const isPro = useAppSelector(selectIsPro);
  return (
    <TabScreen title="Settings">
      <ProfileSection />
      <ReminderSection />
      <Section title="Privacy">
        <RowGroup>
          <AppLockRow />
          <ListRow
            caption="What stays on this phone"
            glyph={{ color: 'violet', icon: ShieldCheck }}
            onPress={() => navigation.navigate('DataNotice')}
            title="Your data"
          />
        </RowGroup>
      </Section>
      <Section title="More">
        <RowGroup>
          <ProRow />
          <ListRow
            accessory={!isPro && <ProBadge />}
            accessoryLabel={isPro ? undefined : 'Pro'}
            caption="Lock screen and home screen"
            glyph={{ color: 'orange', icon: LayoutGrid }}
            onPress={() => navigation.navigate(isPro ? 'Widgets' : 'Paywall')}
            title="Widgets"
          />
          <ListRow
            caption="Helplines, reentry and legal aid"
            glyph={{ color: 'teal', icon: LifeBuoy }}
            onPress={() => navigation.navigate('Support')}
            title="Support resources"
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          caption="Erase every record on this phone"
          glyph={{ color: 'error', icon: Trash }}
          onPress={() => navigation.navigate('DeleteAllData')}
          title="Delete all data"
        />
      </RowGroup>
    </TabScreen>
  );
}
