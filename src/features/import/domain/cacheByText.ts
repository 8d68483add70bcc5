/** Returns a function that calls `parse` once for each distinct text. */
export function cacheByText<Value>(parse: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    if (!values.has(text)) values.set(text, parse(text));
    return values.get(text) as Value;
  };
}
