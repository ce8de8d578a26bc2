const SQL_CONSTANT = /(?:const val|static let) (\w+)\s*=\s*"""([^]*?)"""/g;
const SCHEMA_VERSION_CONSTANT = /(?:SCHEMA_VERSION|schemaVersion)[^=\n]*= (\d+)/;

export interface WidgetSql {
  schemaVersion: number;
  /** Takes the Swift name, such as `selectOpenTasks`, which also finds `SELECT_OPEN_TASKS`. */
  getStatement(constantName: string): string;
}

function normalizeName(constantName: string): string {
  return constantName.replaceAll('_', '').toLowerCase();
}

/** Extracts the constants from the source of WidgetSql.kt or WidgetSql.swift. */
export function parseWidgetSql(source: string): WidgetSql {
  const statements = new Map(
    [...source.matchAll(SQL_CONSTANT)].map(([, name, statement]) => [
      normalizeName(name),
      statement.trim(),
    ]),
  );
  return {
    schemaVersion: Number(SCHEMA_VERSION_CONSTANT.exec(source)?.[1]),
    getStatement(constantName) {
      const statement = statements.get(normalizeName(constantName));
      if (statement === undefined) {
        throw new Error(`The widget source has no SQL constant named ${constantName}`);
      }
      return statement;
    },
  };
}
