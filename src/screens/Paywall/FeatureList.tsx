import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import type { Glyph } from '@/components/atoms/Icon';
import { LeadingBadge } from '@/components/atoms/LeadingBadge';
import { Row, Stack } from '@/components/atoms/Stack';

const FEATURES: readonly { caption: string; glyph: Glyph; title: string }[] = [
  {
    caption: 'Hand your record to your lawyer',
    glyph: { color: 'violet', icon: FileText },
    title: 'Summary PDF',
  },
  {
    caption: 'Every track at a glance',
    glyph: { color: 'accent', icon: ChartPie },
    title: 'Dashboard and streaks',
  },
  {
    caption: 'Your full history, month by month',
    glyph: { color: 'success', icon: CalendarDays },
    title: 'Call calendar',
  },
  {
    caption: 'Add court dates and check-ins',
    glyph: { color: 'teal', icon: CalendarPlus },
    title: 'Phone calendar',
  },
  {
    caption: 'Today’s call and your next deadline',
    glyph: { color: 'orange', icon: LayoutGrid },
    title: 'Widgets',
  },
];

export function FeatureList(): ReactNode {
  return (
    <Card>
      {FEATURES.map(({ caption, glyph, title }) => (
        <Row accessible key={title}>
          <LeadingBadge {...glyph} size={36} />
          <Stack grow>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="onSurfaceVariant" variant="caption">
              {caption}
            </AppText>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
