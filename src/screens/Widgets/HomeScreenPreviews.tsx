import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { Card } from '@/components/atoms/Card';
import { GradientView } from '@/components/atoms/GradientView';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { ProgressRing } from '@/components/atoms/ProgressRing';
import { Row, Stack } from '@/components/atoms/Stack';
import { useTheme } from '@/context/ThemeContext';
import type {
  GaugeContent,
  WidgetContent,
} from '@/domain/widgets/widgetSnapshot';

import { DeadlineText } from './DeadlineText';
import { NamedPreview } from './NamedPreview';
import { WidgetText } from './WidgetText';

const RING_SIZE = 88;

function TermRing({ term }: { term: GaugeContent }): ReactNode {
  const { colors } = useTheme();
  return term.percent === null ? (
    <View style={[styles.emptyRing, { borderColor: colors.surfaceRaised }]}>
      <WidgetText variant="title">{term.value}</WidgetText>
    </View>
  ) : (
    <ProgressRing label="Progress" percent={term.percent} size={RING_SIZE} />
  );
}

function HoursBar({ hours }: { hours: GaugeContent }): ReactNode {
  return (
    hours.percent !== null && (
      <ProgressBar
        color="success"
        fraction={hours.percent / 100}
        label={hours.caption}
      />
    )
  );
}

export function HomeScreenPreviews({
  content: { deadline, hours, term },
}: {
  content: WidgetContent;
}): ReactNode {
  return (
    <>
      <Row align="stretch">
        <NamedPreview grow name="Progress">
          <Card style={styles.widget}>
            <TermRing term={term} />
            <WidgetText variant="bodyStrong">{term.caption}</WidgetText>
          </Card>
        </NamedPreview>
        <NamedPreview grow name="Next date">
          <GradientView style={styles.widget}>
            <WidgetText color="onPrimary" variant="overline">
              Next
            </WidgetText>
            <DeadlineText color="onPrimary" deadline={deadline} />
          </GradientView>
        </NamedPreview>
      </Row>
      <NamedPreview name="Overview">
        <Card style={styles.widget}>
          <Row align="stretch" gap="lg" style={styles.columns}>
            <Stack style={styles.termColumn}>
              <TermRing term={term} />
              <WidgetText color="onSurfaceVariant" variant="caption">
                {term.caption}
              </WidgetText>
            </Stack>
            <Stack gap="sm" grow style={styles.detailColumn}>
              <DeadlineText deadline={deadline} />
              <Stack gap="xs">
                <Row gap="xs" spread wrap>
                  <WidgetText color="onSurfaceVariant" variant="caption">
                    {hours.caption}
                  </WidgetText>
                  <WidgetText variant="bodyStrong">{hours.value}</WidgetText>
                </Row>
                <HoursBar hours={hours} />
              </Stack>
            </Stack>
          </Row>
        </Card>
      </NamedPreview>
      <Row>
        <NamedPreview grow name="Hours">
          <Card style={styles.widget}>
            <WidgetText color="onSurfaceVariant" variant="overline">
              {hours.caption}
            </WidgetText>
            <Stack gap="sm">
              <WidgetText variant="title">{hours.value}</WidgetText>
              <HoursBar hours={hours} />
            </Stack>
          </Card>
        </NamedPreview>
        <Stack grow />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  detailColumn: { justifyContent: 'space-between' },
  emptyRing: {
    alignItems: 'center',
    borderRadius: RADII.full,
    borderWidth: 9,
    height: RING_SIZE,
    justifyContent: 'center',
    width: RING_SIZE,
  },
  termColumn: { alignItems: 'center', justifyContent: 'space-between' },
  widget: {
    borderRadius: RADII.sheet,
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: 160,
    padding: SPACING.lg,
  },
});
