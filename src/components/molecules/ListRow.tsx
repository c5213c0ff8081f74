import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  /** What a screen reader says for `accessory` or `control`. */
  accessoryLabel?: string;
  /** For a row that shows and hides the fields under it. */
  isExpanded?: boolean;
  onPress: () => unknown;
}

/** A row that opens something. It has a chevron unless it has an accessory. */
export function ListRow({
  accessory,
  accessoryLabel,
  control,
  isExpanded,
  onPress,
  ...content
}: Props): ReactNode {
  const label = [content.title, content.caption, accessoryLabel]
    .filter(Boolean)
    .join(', ');
  const chevron = !accessory && <Icon icon={ChevronRight} size={18} />;
  return (
    <Touchable aria-expanded={isExpanded} label={label} onPress={onPress}>
      <RowContent
        {...content}
        accessory={accessory}
        control={control === undefined ? chevron : control}
      />
    </Touchable>
  );
}
