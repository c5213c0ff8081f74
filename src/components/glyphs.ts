import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gavel from 'lucide-react-native/icons/gavel';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Minus from 'lucide-react-native/icons/minus';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';

import type { CallOutcome } from '@/domain/records/call';
import type { EventKind, EventStatus } from '@/domain/records/event';

import type { Glyph } from './atoms/Icon';

export const CALL_OUTCOME_GLYPHS: Record<CallOutcome, Glyph> = {
  excused: { color: 'warning', icon: Minus },
  missed: { color: 'error', icon: X },
  notCalled: { color: 'success', icon: Check },
  tested: { color: 'success', icon: FlaskConical },
};

export const EVENT_KIND_GLYPHS: Record<EventKind, Glyph> = {
  class: { color: 'orange', icon: BookOpen },
  courtDate: { color: 'violet', icon: Gavel },
  officerMeeting: { color: 'accent', icon: UserRound },
  reportDeadline: { color: 'orange', icon: FileText },
  treatment: { color: 'teal', icon: HeartPulse },
};

export const EVENT_STATUS_GLYPHS: Record<EventStatus, Glyph> = {
  attended: { color: 'success', icon: Check },
  cancelled: { color: 'onSurfaceVariant', icon: Ban },
  missed: { color: 'error', icon: X },
  rescheduled: { color: 'warning', icon: CalendarClock },
  scheduled: { color: 'accent', icon: CircleQuestionMark },
};

export const PAYMENT_GLYPH: Glyph = { color: 'warning', icon: Wallet };
export const PENDING_TEST_GLYPH: Glyph = { color: 'warning', icon: Bell };
export const SERVICE_HOURS_GLYPH: Glyph = { color: 'success', icon: HandHeart };
