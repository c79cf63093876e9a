import { useMemo, useState } from 'react';
import { useRideEvents, useRideSeries } from '../../data/rideAnalysis';
import { useRide } from '../../data/rides';

/**
 * Loads one event of a ride with the series around it. `page` keeps the previous event until the
 * series of the next one is read, so paging never shows a loading state or mixes two events.
 * @param {'corners'|'brakingZones'|'wheelies'} listName
 * @param {(event: object) => {startT: number, endT: number}} getSpan
 * @returns {{page: {ride, events, event, series}|null, isMissing: boolean, queries: object[]}}
 */
export function useEventPage({ rideId, listName, eventId, getSpan }) {
  const ride = useRide(rideId);
  const eventsQuery = useRideEvents(rideId);
  const events = eventsQuery.data;
  const event = events?.[listName][eventId];
  const seriesQuery = useRideSeries(rideId, event ? getSpan(event) : null);
  const series = seriesQuery.data;
  const loadedPage = useMemo(
    () => series && { ride, events, event, series },
    [ride, events, event, series],
  );
  const [retainedPage, setRetainedPage] = useState(null);
  const queries = [eventsQuery, seriesQuery];

  if (loadedPage && loadedPage !== retainedPage) {
    setRetainedPage(loadedPage);
  }

  return {
    page: queries.some(query => query.isError) ? null : (loadedPage ?? retainedPage),
    isMissing: !ride || (events !== undefined && !event),
    queries,
  };
}
