import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRideEvents } from '../../data/rideAnalysis';
import { useRide } from '../../data/rides';
import { spacing } from '../../theme/dimensions';
import { UnavailableEventScreen } from '../EventDetail/UnavailableEventScreen';
import { PendingRideScreen } from '../PendingRideScreen';
import { Screen } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { sortEvents } from './sortEvents';

const RIDE_ORDER = 'rideOrder';
// Anchoring would follow the first visible row to its new index after a sort.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A sortable list of one kind of event of the route's ride.
 * @param {object} props.listType `listName` (a key of the ride's events), `textKey` (the group in
 *   review.json), `sorts` (by name, as `sortEvents` takes them) and `emptyIcon`.
 * @param {(list: object[]) => object} props.countEvents The values for the heading's text.
 * @param {(event: object, events: object) => object} props.renderRow
 */
export function EventListFrame({ listType, emptyMessage, countEvents, renderRow }) {
  const { listName, textKey, sorts, emptyIcon } = listType;
  const { t } = useTranslation();
  const { rideId } = useRoute().params;
  const ride = useRide(rideId);
  const events = useRideEvents(rideId);
  const listRef = useRef(null);
  const [sortName, setSortName] = useState(RIDE_ORDER);
  const list = events.data?.[listName];
  const sortedList = useMemo(
    () => list && sortEvents(list, sorts[sortName]),
    [list, sorts, sortName],
  );
  const header = { title: t(`review.${textKey}.title`), subtitle: ride?.name };
  const sortOptions = [
    { value: RIDE_ORDER, label: t('review.list.rideOrder') },
    ...Object.keys(sorts).map(name => ({
      value: name,
      label: t(`review.${textKey}.sorts.${name}`),
    })),
  ];

  function handleSortChange(name) {
    setSortName(name);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  if (!ride) {
    return <UnavailableEventScreen {...header} />;
  }
  if (!list) {
    return <PendingRideScreen {...header} queries={[events]} />;
  }
  if (list.length === 0) {
    return (
      <UnavailableEventScreen
        {...header}
        reason={{
          icon: emptyIcon,
          title: t(`review.${textKey}.emptyTitle`),
          message: emptyMessage,
        }}
      />
    );
  }
  return (
    <Screen {...header} isScrollable={false}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('review.list.sort')}
          options={sortOptions}
          value={sortName}
          onChange={handleSortChange}
        />
        <View style={styles.headings}>
          <SectionHeader title={t(`review.${textKey}.counts`, countEvents(list))} />
          <SectionHeader title={t(`review.${textKey}.columns`)} />
        </View>
      </View>
      <FlashList
        ref={listRef}
        data={sortedList}
        keyExtractor={event => String(event.id)}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item, events.data)}</View>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingTop: 4, paddingBottom: 6 },
  headings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
});
