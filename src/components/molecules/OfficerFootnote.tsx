import type { ReactNode } from 'react';

import { Footnote } from './Footnote';

export function OfficerFootnote(): ReactNode {
  return <Footnote>Confirm dates and instructions with your officer.</Footnote>;
}
