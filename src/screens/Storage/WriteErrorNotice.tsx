import type { ReactNode } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useAppDispatch } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import { dismissRefusals } from '@/store/persistence/thunks';
import type { WriteError } from '@/store/slices/storage';

export function WriteErrorNotice({ error }: { error: WriteError }): ReactNode {
  const dispatch = useAppDispatch();
  const save = useSave();
  return error === 'writeFailed' ? (
    <Notice
      action={{
        label: 'Try again',
        onPress: () => save([], { message: 'Saved' }),
      }}
      color="error"
      message="Your phone may be full. Free up space and try again before you close Daykeep."
      title="Not saved yet"
    />
  ) : (
    <Notice
      action={{ label: 'OK', onPress: () => dispatch(dismissRefusals()) }}
      color="error"
      message="Daykeep has no room for more records of this kind. Shorten long notes or delete old entries first."
      title="Not saved"
    />
  );
}
