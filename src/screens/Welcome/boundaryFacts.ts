import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Fact } from '@/components/molecules/FactList';

export const BOUNDARY_FACTS: readonly Fact[] = [
  {
    glyph: { color: 'accent', icon: Smartphone },
    text: 'No account. Daykeep never sends your records to anyone.',
    title: 'Stays on this phone',
  },
  {
    glyph: { color: 'violet', icon: Scale },
    text: 'We’re not affiliated with any court, agency or officer.',
    title: 'Not official, not legal advice',
  },
  {
    glyph: { color: 'teal', icon: UserRound },
    text: 'Always confirm dates and instructions with them.',
    title: 'Your officer has the final word',
  },
];
