import { classifyCorner } from '../segments/classifyCorner';
import { formatLocation } from './eventText';
import { i18n } from './i18n';

/** "Left hairpin" */
export function getKindName(segment) {
  return i18n.t(`segments.kinds.${segment.direction}.${classifyCorner(segment)}`);
}

/** A ride whose metadata was lost has no name. */
export const getRideName = name => name || i18n.t('rides.recoveredName');

export const joinPhrases = (first, second) => i18n.t('segments.joined', { first, second });

/**
 * A segment's name in two lines, and whole: "Left hairpin", "Lake loop, km 12.4". The rider's own
 * name takes the first line and moves the default name to the second.
 */
export function describeSegment(segment, formatter) {
  const kindName = getKindName(segment);
  const location = i18n.t('segments.location', {
    rideName: getRideName(segment.referenceRideName),
    location: formatLocation(segment, formatter),
  });
  const defaultName = joinPhrases(kindName, location);
  return segment.name === null
    ? { title: kindName, subtitle: location, fullName: defaultName, defaultName }
    : { title: segment.name, subtitle: defaultName, fullName: segment.name, defaultName };
}
