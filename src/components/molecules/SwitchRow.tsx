import type { ReactNode } from 'react';

import { Toggle } from '../atoms/Toggle';
import { Touchable } from '../atoms/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

interface Props extends Omit<RowContentProps, 'control'> {
  /** What a screen reader says for `accessory`. */
  accessoryLabel?: string;
  disabled?: boolean;
  onChange: (value: boolean) => unknown;
  value: boolean;
}

export function SwitchRow({
  accessoryLabel,
  disabled,
  onChange,
  value,
  ...content
}: Props): ReactNode {
  return (
    <Touchable
      accessibilityHint={[accessoryLabel, content.caption]
        .filter(Boolean)
        .join(', ')}
      aria-checked={value}
      disabled={disabled}
      label={content.title}
      onPress={() => onChange(!value)}
      role="switch"
    >
      <RowContent {...content} control={<Toggle isOn={value} />} />
    </Touchable>
  );
}
