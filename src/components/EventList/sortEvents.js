/**
 * Orders events by descending `sort.getValue`; without `sort`, they stay in ride order. An event
 * with one of `sort.signals` in its `unreliable` follows all measured ones.
 */
export function sortEvents(events, sort) {
  if (!sort) {
    return events;
  }
  const { getValue, signals = [] } = sort;
  const getGroup = event => Number(signals.some(signal => event.unreliable.includes(signal)));
  return [...events].sort(
    (first, second) =>
      getGroup(first) - getGroup(second) ||
      getValue(second) - getValue(first) ||
      first.id - second.id,
  );
}
