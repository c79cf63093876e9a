import { FlashList } from '@shopify/flash-list';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import MapIcon from 'lucide-react-native/icons/map';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SectionHeader } from '../components/SectionHeader';
import { SegmentRow } from '../components/Segment/SegmentRow';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSegmentSearch } from '../data/useSegmentSearch';
import { spacing } from '../theme/dimensions';
import { LatestRoadCard } from './SegmentList/LatestRoadCard';
import { NoSegmentsFound } from './SegmentList/NoSegmentsFound';

const MIN_PASS_COUNTS = { repeated: 2, all: 1 };
// Keeping the first visible row in place would scroll the list when a search changes its rows.
const SCROLL_ANCHORING = { disabled: true };

const renderRow = ({ item }) => <SegmentRow segment={item} style={styles.row} />;

export function SegmentListScreen({ navigation }) {
  const { t } = useTranslation();
  const [minPassCount, setMinPassCount] = useState(MIN_PASS_COUNTS.repeated);
  const [query, setQuery] = useState('');
  const search = { minPassCount, query: useDeferredValue(query) };
  const { segments, totalCount, isError, refetch } = useSegmentSearch(search);
  const title = t('common.tabs.corners');
  const hasQuery = search.query.trim() !== '';
  const openMap = () => navigation.navigate('SegmentMap', search);

  if (isError || !segments) {
    return (
      <Screen isTab title={title}>
        {isError ? (
          <ErrorState message={t('segments.list.errorMessage')} onRetry={refetch} />
        ) : (
          <LoadingState message={t('segments.list.loading')} />
        )}
      </Screen>
    );
  }
  if (totalCount === 0) {
    return (
      <Screen isTab title={title}>
        <EmptyState
          icon={CornerUpRight}
          title={t('segments.list.emptyTitle')}
          message={t('segments.list.emptyMessage')}
        >
          <Button
            label={t('segments.list.record')}
            onPress={() => navigation.navigate('MountCheck')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const hasSegments = segments.length > 0;
  const header = (
    <View style={styles.header}>
      {hasSegments && !hasQuery && <LatestRoadCard segments={segments} onPress={openMap} />}
      <SegmentedControl
        label={t('segments.list.filter')}
        options={Object.entries(MIN_PASS_COUNTS).map(([key, value]) => ({
          value,
          label: t(`segments.list.${key}`),
        }))}
        value={minPassCount}
        onChange={setMinPassCount}
      />
      {hasSegments && (
        <View style={styles.columnTitles}>
          <SectionHeader title={t('segments.cornerCount', { count: segments.length })} />
          <SectionHeader title={t('segments.list.bestsHeading')} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={title}
      actions={
        hasSegments && (
          <IconButton icon={MapIcon} label={t('segments.map.title')} onPress={openMap} />
        )
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('segments.list.search')}
          placeholder={t('segments.list.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={segments}
        keyExtractor={segment => segment.id}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoSegmentsFound
            hasQuery={hasQuery}
            isFiltered={minPassCount !== MIN_PASS_COUNTS.all}
            onShowAll={() => setMinPassCount(MIN_PASS_COUNTS.all)}
          />
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
  columnTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.cardGap,
  },
  row: { marginBottom: spacing.cardGap },
});
