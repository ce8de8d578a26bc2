import { getLocalDateTime } from '../../src/domain/localTime';
import type { TaskSource } from '../../src/domain/task';
import type { SqlDriver } from '../../src/platform/sql/SqlDriver';
import type { WidgetSql } from './widgetSql';

export interface WidgetOpenRow {
  id: string;
  title: string;
  source: TaskSource;
  due_date: string | null;
  place_name: string | null;
  monitoring: number;
}

export interface WidgetDoneRow {
  id: string;
  title: string;
  needs_registration: number;
}

export interface WidgetContent {
  openCount: number;
  /** The n of "+n more". */
  hiddenCount: number;
  openRows: WidgetOpenRow[];
  doneRows: WidgetDoneRow[];
}

/** Runs a native widget's own statements, with the parameters that the widget binds. */
export class FakeWidget {
  private readonly widgetSql: WidgetSql;
  private readonly sql: SqlDriver;

  constructor(widgetSql: WidgetSql, sql: SqlDriver) {
    this.widgetSql = widgetSql;
    this.sql = sql;
  }

  /** Returns null for a database of another version, where the widget shows "Open Waylist". */
  async readContent(nowMs: number): Promise<WidgetContent | null> {
    const { sql, widgetSql } = this;
    const [{ user_version: version }] = await sql.execute('PRAGMA user_version');
    if (version !== widgetSql.schemaVersion) {
      return null;
    }
    const parameters = [getLocalDateTime(nowMs)];
    const [{ open_count: openCount }] = await sql.execute<{ open_count: number }>(
      widgetSql.getStatement('selectOpenCount'),
      parameters,
    );
    const openRows = await sql.execute<WidgetOpenRow>(
      widgetSql.getStatement('selectOpenTasks'),
      parameters,
    );
    const doneRows = await sql.execute<WidgetDoneRow>(widgetSql.getStatement('selectDoneTasks'));
    return { openCount, hiddenCount: openCount - openRows.length, openRows, doneRows };
  }

  async setTaskDone(taskId: string, done: boolean, nowMs: number): Promise<void> {
    await this.sql.execute(this.widgetSql.getStatement('setTaskDone'), [
      taskId,
      Number(done),
      nowMs,
    ]);
  }
}
