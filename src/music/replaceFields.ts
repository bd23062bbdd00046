/**
 * Copies `value` with `fields` replaced, or returns it when none differs. An
 * undefined field is left out, so the result equals itself after storage as JSON.
 */
export function replaceFields<Value extends object>(
  value: Value,
  fields: Partial<Value>,
): Value {
  let copy: Value | undefined;
  for (const name in fields) {
    const field = fields[name];
    if (field !== value[name]) {
      copy ??= { ...value };
      if (field === undefined) {
        delete copy[name];
      } else {
        copy[name] = field;
      }
    }
  }
  return copy ?? value;
}
