import type { ReactNode } from 'react';

import { ProBadge } from '@/components/atoms/ProBadge';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';

import { ConditionsCard } from './ConditionsCard';
import { HoursCard } from './HoursCard';
import { PaymentsCard } from './PaymentsCard';
import { PRO_VIEWS, type ProView } from './proViews';
import { TermCard } from './TermCard';

interface Props {
  onRequestView: (view: ProView) => void;
}

export function FreeView({ onRequestView }: Props): ReactNode {
  return (
    <>
      <TermCard />
      <HoursCard />
      <PaymentsCard />
      <ConditionsCard />
      <Section title="More with Pro">
        <RowGroup>
          {PRO_VIEWS.map(({ caption, glyph, label, value }) => (
            <ListRow
              accessory={<ProBadge />}
              accessoryLabel="Pro"
              caption={caption}
              glyph={glyph}
              key={value}
              onPress={() => onRequestView(value)}
              title={label}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
