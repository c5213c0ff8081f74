import type { ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';
import { Appear } from '@/components/atoms/Appear';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Logo } from '@/components/atoms/Logo';
import { FactList } from '@/components/molecules/FactList';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import type { RootScreenProps } from '@/navigation/routes';
import { selectNow } from '@/store/selectors';
import { updateProfile } from '@/store/slices/profile';

import { BOUNDARY_FACTS } from './boundaryFacts';

export function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactNode {
  const save = useSave();
  const now = useAppSelector(selectNow);
  return (
    <ScreenFrame
      footer={
        <>
          <Button
            label="Get started"
            onPress={() => navigation.navigate('Setup')}
          />
          <Button
            label="Skip for now"
            onPress={() => save([updateProfile({ createdAt: now })])}
            variant="text"
          />
        </>
      }
    >
      <Appear
        motion="rise"
        style={{
          flexGrow: 1,
          gap: 24,
          justifyContent: 'center',
          paddingTop: SPACING.lg,
        }}
      >
        <Logo />
        <AppText role="heading" variant="display">
          Every date and call, in one private place.
        </AppText>
        <FactList facts={BOUNDARY_FACTS} />
      </Appear>
    </ScreenFrame>
  );
}
