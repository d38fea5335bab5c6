declare const parsedType: unique symbol;

/** A TEXT column that holds `Value` as JSON. */
export type JsonText<Value> = string & {readonly [parsedType]: Value};

export type SqlBoolean = 0 | 1;

export function serializeJson<Value>(value: Value): JsonText<Value> {
  return JSON.stringify(value) as JsonText<Value>;
}

export function parseJson<Value>(text: JsonText<Value>): Value {
  return JSON.parse(text);
}

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
