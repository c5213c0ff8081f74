import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Pill } from './Pill';

export function ProBadge(): ReactNode {
  return <Pill color="violet" icon={Lock} label="Pro" />;
}
