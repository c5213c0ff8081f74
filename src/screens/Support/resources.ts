import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';

import type { Fact } from '@/components/molecules/FactList';

export interface SupportResource extends Fact {
  callNumber?: string;
  textNumber?: string;
  website: string;
}

export const SUPPORT_RESOURCES: readonly SupportResource[] = [
  {
    callNumber: '1-800-662-4357',
    glyph: { color: 'teal', icon: HeartHandshake },
    text: 'Free treatment referrals for substance use and mental health, at all hours.',
    title: 'SAMHSA’s National Helpline',
    website: 'https://www.samhsa.gov/find-help/helplines/national-helpline',
  },
  {
    callNumber: '988',
    glyph: { color: 'orange', icon: LifeBuoy },
    text: 'Crisis support. Call or text to talk with someone now.',
    textNumber: '988',
    title: '988 Suicide & Crisis Lifeline',
    website: 'https://988lifeline.org',
  },
  {
    glyph: { color: 'success', icon: House },
    text: 'Information about reentry after jail or prison.',
    title: 'National Reentry Resource Center',
    website: 'https://nationalreentryresourcecenter.org',
  },
  {
    glyph: { color: 'violet', icon: Scale },
    text: 'Find civil legal aid. For your case itself, ask your lawyer or public defender.',
    title: 'Legal Services Corporation',
    website: 'https://www.lsc.gov/about-lsc/what-legal-aid/i-need-legal-help',
  },
];
