import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';

import type { Glyph } from '@/components/atoms/Icon';

export const STREAK_GLYPH: Glyph = { color: 'orange', icon: Flame };

export const PRO_VIEWS = [
  {
    caption: 'Streaks, totals and charts',
    glyph: STREAK_GLYPH,
    label: 'Dashboard',
    value: 'dashboard',
  },
  {
    caption: 'Every call, month by month',
    glyph: { color: 'teal', icon: CalendarDays },
    label: 'Calendar',
    value: 'calendar',
  },
] as const;

export type ProView = (typeof PRO_VIEWS)[number]['value'];
