import { sql, type RawBuilder } from 'kysely';

/** Returns a subquery over `ids` that binds one parameter, however many ids there are. */
export function selectJsonElements(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(ids)}))`;
}
