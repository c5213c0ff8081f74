import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { RowContent } from '@/components/molecules/RowContent';
import { RowGroup } from '@/components/molecules/RowGroup';

const IOS_STEPS = {
  homeScreen:
    'Touch and hold an empty spot. Tap Edit, then Add Widget (or tap +). Search for Daykeep. You need iOS 16 or later.',
  lockScreen:
    'Touch and hold your lock screen. Tap Customize, then the space by the clock. Choose Daykeep.',
};

const ANDROID_STEPS = {
  homeScreen:
    'Touch and hold an empty spot. Tap Widgets and find Daykeep. Drag the one you want to your screen.',
  lockScreen:
    'Only some phones allow this. Search your phone’s settings for “lock screen widgets”. All of these also work on your home screen.',
};

export function SetupSteps(): ReactNode {
  const steps = Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS;
  return (
    <RowGroup>
      <RowContent
        caption={steps.homeScreen}
        glyph={{ color: 'orange', icon: LayoutGrid }}
        title="On your home screen"
      />
      <RowContent
        caption={steps.lockScreen}
        glyph={{ color: 'teal', icon: Smartphone }}
        title="On your lock screen"
      />
    </RowGroup>
  );
}
