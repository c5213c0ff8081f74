import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { Touchable } from '@/components/atoms/Touchable';

interface Props {
  children: ReactNode;
  /** The card's main number, beside its title. */
  figure?: string;
  /** The card's last row, which opens another screen. */
  link?: { label: string; onPress: () => void };
  title: string;
}

export function SummaryCard({
  children,
  figure,
  link,
  title,
}: Props): ReactNode {
  return (
    <Card>
      <Row gap="xs" spread wrap>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {figure !== undefined && <AppText variant="subtitle">{figure}</AppText>}
      </Row>
      {children}
      {link && (
        <View style={styles.footer}>
          <Divider />
          <Touchable {...link} style={styles.link}>
            <AppText variant="bodyStrong">{link.label}</AppText>
            <Icon icon={ChevronRight} size={18} />
          </Touchable>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, marginBottom: -SPACING.md, marginTop: SPACING.xs },
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
