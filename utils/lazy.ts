/** Returns a getter that calls `create` on first use and caches the result. */
export function createLazyGetter<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
