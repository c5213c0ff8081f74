import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Row } from '@/components/atoms/Stack';
import { FactList } from '@/components/molecules/FactList';
import { Footnote } from '@/components/molecules/Footnote';
import { StackScreen } from '@/components/templates/StackScreen';
import { useOpenContact } from '@/hooks/useOpenContact';
import type { RootScreenProps } from '@/navigation/routes';

import { SUPPORT_RESOURCES, type SupportResource } from './resources';

const BUTTON_PROPS = { compact: true, grow: true, variant: 'tonal' } as const;

function ResourceCard({ resource }: { resource: SupportResource }): ReactNode {
  const { callPhone, openWebsite, textPhone } = useOpenContact();
  const { callNumber, textNumber, website } = resource;
  return (
    <Card aria-label={resource.title} role="group">
      <FactList facts={[resource]} />
      <Row gap="sm" wrap>
        {callNumber !== undefined && (
          <Button
            {...BUTTON_PROPS}
            icon={Phone}
            label={`Call ${callNumber}`}
            onPress={() => callPhone(callNumber)}
          />
        )}
        {textNumber !== undefined && (
          <Button
            {...BUTTON_PROPS}
            icon={MessageCircle}
            label={`Text ${textNumber}`}
            onPress={() => textPhone(textNumber)}
          />
        )}
        <Button
          {...BUTTON_PROPS}
          icon={ExternalLink}
          label="Open website"
          onPress={() => openWebsite(website)}
        />
      </Row>
    </Card>
  );
}

export function SupportScreen({
  navigation,
}: RootScreenProps<'Support'>): ReactNode {
  return (
    <StackScreen onBack={() => navigation.goBack()} title="Support resources">
      {SUPPORT_RESOURCES.map((resource) => (
        <ResourceCard key={resource.title} resource={resource} />
      ))}
      <Footnote>
        Daykeep is not part of these groups and sends them nothing. In an
        emergency, call 911.
      </Footnote>
    </StackScreen>
  );
}
