import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** One id for the life of a form, so that saving twice stores one record. */
export function useNewId(): string {
  const [id] = useState(() => nanoid());
  return id;
}
