/**
 * The rows of the Rides list for `rides`, newest first: the latest ride as the hero if it is ready,
 * then the others under a header for each month. A month's distance includes the hero's.
 */
export function buildListItems(rides) {
  const items = [];
  let month = null;
  rides.forEach((ride, index) => {
    const date = new Date(ride.startedAt);
    const monthKey = `${date.getFullYear()}-${date.getMonth()}`;
    if (month?.key !== monthKey) {
      month = {
        type: 'month',
        key: monthKey,
        startedAt: ride.startedAt,
        distanceM: 0,
        rowCount: 0,
      };
    }
    month.distanceM += ride.state === 'ready' ? ride.distanceM : 0;

    const type = index === 0 && ride.state === 'ready' ? 'hero' : 'row';
    if (type === 'row') {
      month.rowCount += 1;
      if (month.rowCount === 1) {
        items.push(month);
      }
    }
    items.push({ type, key: ride.id, ride });
  });
  return items;
}
