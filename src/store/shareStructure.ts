type JsonObject = Record<string, unknown>;

/**
 * Returns a value equal to `next` in which every unchanged part is the object from `previous`, so
 * that components re-render only for real changes. Array elements are paired by `id`.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (previous === next) return next;
  if (Array.isArray(previous) && Array.isArray(next)) return shareArray(previous, next) as Value;
  if (isObject(previous) && isObject(next)) return shareObject(previous, next) as Value;
  return next;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  const previousByKey = new Map(
    previous.map((element, index) => [getKey(element, index), element]),
  );
  const shared = next.map((element, index) =>
    shareStructure(previousByKey.get(getKey(element, index)), element),
  );
  const isUnchanged =
    previous.length === shared.length &&
    shared.every((element, index) => element === previous[index]);
  return isUnchanged ? previous : shared;
}

function shareObject(previous: JsonObject, next: JsonObject): JsonObject {
  const entries = Object.entries(next).map(
    ([key, value]) => [key, shareStructure(previous[key], value)] as const,
  );
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && value === previous[key]);
  return isUnchanged ? previous : Object.fromEntries(entries);
}

function getKey(element: unknown, index: number): unknown {
  return isObject(element) && 'id' in element ? element.id : index;
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
