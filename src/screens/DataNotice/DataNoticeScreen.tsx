import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { FactList, type Fact } from '@/components/molecules/FactList';
import { Section } from '@/components/molecules/Section';
import { StackScreen } from '@/components/templates/StackScreen';
import { useServices } from '@/context/ServicesContext';
import type { RootScreenProps } from '@/navigation/routes';
import { BOUNDARY_FACTS } from '@/screens/Welcome/boundaryFacts';

const STORAGE_FACTS: readonly Fact[] = [
  {
    glyph: { color: 'accent', icon: Database },
    text: 'Your profile, conditions, calls, events, hours, payments and settings. Daykeep has no server and does not track you.',
    title: 'What is stored',
  },
  {
    glyph: { color: 'teal', icon: CloudUpload },
    text: 'If your phone backs up to iCloud, Google or a computer, the backup includes your records.',
    title: 'Phone backups',
  },
  {
    glyph: { color: 'warning', icon: TriangleAlert },
    text: 'If you delete the app or lose the phone without a backup, your records are gone. We cannot get them back.',
    title: 'There is no other copy',
  },
];

const SHARING_FACTS: readonly Fact[] = [
  {
    glyph: { color: 'violet', icon: FileText },
    text: 'Anyone who gets the PDF can read it and pass it on.',
    title: 'A PDF you share',
  },
  {
    glyph: { color: 'teal', icon: CalendarSync },
    text: 'Your phone’s calendar may sync to an account. It gets the date and time, plus the title and place if you show details. It never gets notes.',
    title: 'Events you add to your calendar',
  },
  {
    glyph: { color: 'orange', icon: ShoppingBag },
    text: 'Your app store handles Daykeep Pro. It never sees your records.',
    title: 'A purchase',
  },
];

const SECTIONS = [
  { facts: STORAGE_FACTS, title: 'On this phone' },
  { facts: SHARING_FACTS, title: 'What can leave' },
  { facts: BOUNDARY_FACTS, title: 'About Daykeep' },
];

export function DataNoticeScreen({
  navigation,
}: RootScreenProps<'DataNotice'>): ReactNode {
  const { appInfo } = useServices();
  return (
    <StackScreen onBack={() => navigation.goBack()} title="Your data">
      {SECTIONS.map(({ facts, title }) => (
        <Section key={title} title={title}>
          <Card>
            <FactList facts={facts} />
          </Card>
        </Section>
      ))}
      <AppText align="center" color="onSurfaceVariant" variant="caption">
        {`Daykeep ${appInfo.getVersion()}`}
      </AppText>
    </StackScreen>
  );
}
