import type { ReactNode } from 'react';

export const CalendarRow: (props: {
  onChange: (value: boolean) => void;
  value: boolean;
}) => ReactNode = () => null;
