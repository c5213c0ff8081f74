import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '../atoms/Button';

export function DeleteButton({
  onPress,
}: {
  onPress: () => unknown;
}): ReactNode {
  return (
    <Button
      compact
      icon={Trash}
      label="Delete"
      onPress={onPress}
      variant="danger"
    />
  );
}
