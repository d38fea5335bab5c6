import {type RawBuilder, sql} from 'kysely';

/** Returns a subquery for `IN` that binds values as one parameter, whatever their count. */
export function selectValues<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
