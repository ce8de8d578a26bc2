import { TABLE_STATEMENTS } from './version1/tables';
import { TRIGGER_STATEMENTS } from './version1/triggers';
import { WIDGET_VIEW_STATEMENTS } from './version1/widgetViews';

/** `MIGRATIONS[n]` takes `user_version` from n to n + 1. Never edit one that has been released. */
export const MIGRATIONS: string[][] = [
  [...TABLE_STATEMENTS, ...TRIGGER_STATEMENTS, ...WIDGET_VIEW_STATEMENTS],
];

/** Both widgets hold this number too, and read no other version. */
export const SCHEMA_VERSION = MIGRATIONS.length;
