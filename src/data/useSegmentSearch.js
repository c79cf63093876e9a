import { useMemo } from 'react';
import { getKindName } from '../i18n/describeSegment';
import { classifyCorner } from '../segments/classifyCorner';
import { useSegments } from './segments';
import { useFormatter } from './settings';

/** Lower case, without accents or the punctuation of a default name. */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f·,]/g, '')
    .toLowerCase();
}

/** The latest ride's corners first, each road's in the order they are ridden. */
function compareSegments(first, second) {
  return (
    second.latestRideStartedAt - first.latestRideStartedAt || first.latestApexT - second.latestApexT
  );
}

function buildSearchTexts(segments, formatter) {
  // A translation lookup for each of many thousands of segments would stall typing.
  const kindNames = {};
  return segments.map(segment => {
    const kindKey = segment.direction + classifyCorner(segment);
    kindNames[kindKey] ??= getKindName(segment);
    const parts = [
      segment.name,
      kindNames[kindKey],
      segment.referenceRideName,
      segment.latestRideName,
      formatter.distanceUnit,
      formatter.convertDistance(segment.startDistanceM).toFixed(1),
    ];
    return normalizeText(parts.join(' '));
  });
}

/**
 * The segments with at least `minPassCount` passes whose names hold every word of `query`.
 * @returns {{segments: object[]|undefined, totalCount: number|undefined, isError: boolean, refetch: Function}}
 */
export function useSegmentSearch({ minPassCount, query }) {
  const formatter = useFormatter();
  const { data, isError, refetch } = useSegments(minPassCount);
  const hasQuery = query.trim() !== '';
  const sortedSegments = useMemo(() => data && [...data.segments].sort(compareSegments), [data]);
  const searchTexts = useMemo(
    () => (hasQuery && sortedSegments ? buildSearchTexts(sortedSegments, formatter) : null),
    [hasQuery, sortedSegments, formatter],
  );
  const segments = useMemo(() => {
    if (searchTexts === null) {
      return sortedSegments;
    }
    const words = normalizeText(query).split(/\s+/);
    return sortedSegments.filter((_, index) =>
      words.every(word => searchTexts[index].includes(word)),
    );
  }, [sortedSegments, searchTexts, query]);
  return { segments, totalCount: data?.totalCount, isError, refetch };
}
