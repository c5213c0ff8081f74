import type { RowName } from './rows';

export type Migration = (rowName: RowName, data: object) => object;

/** Index 0 migrates format version 1 to 2, and so on. See docs/storage.md. */
export const MIGRATIONS: readonly Migration[] = [];
