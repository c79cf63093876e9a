import { FlashList } from '@shopify/flash-list';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { DeleteRideDialog } from '../components/DeleteRideDialog';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { useRides } from '../data/rides';
import { useFormatter } from '../data/settings';
import { spacing } from '../theme/dimensions';
import { BackupReminder } from './RideList/BackupReminder';
import { buildListItems } from './RideList/buildListItems';
import { EmptyRideList } from './RideList/EmptyRideList';
import { HeroRide } from './RideList/HeroRide';
import { RideRow } from './RideList/RideRow';
import { SampleRideRow } from './RideList/SampleRideRow';
import { SwipeToDelete } from './RideList/SwipeToDelete';

export function RideListScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const rides = useRides();
  const [rideToDelete, setRideToDelete] = useState(null);
  const items = useMemo(() => buildListItems(rides), [rides]);

  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'month') {
        const title = t('rides.monthHeader', {
          month: formatDate(item.startedAt, 'month'),
          distance: formatDistance(item.distanceM).text,
        });
        return (
          <View style={styles.item}>
            <SectionHeader title={title} />
          </View>
        );
      }
      const { ride, type } = item;
      const openRide = () =>
        navigation.navigate(ride.state === 'ready' ? 'RideSummary' : 'Processing', {
          rideId: ride.id,
        });
      return (
        <View style={type === 'hero' ? styles.hero : styles.item}>
          <SwipeToDelete ride={ride} onPress={openRide} onDelete={() => setRideToDelete(ride)}>
            {type === 'hero' ? <HeroRide ride={ride} /> : <RideRow ride={ride} />}
          </SwipeToDelete>
        </View>
      );
    },
    [navigation, formatDate, formatDistance, t],
  );

  if (rides.length === 0) {
    return (
      <Screen isTab title={t('common.tabs.rides')}>
        <EmptyRideList />
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.rides')}
      actions={
        <Button
          isCompact
          icon={CircleDot}
          label={t('rides.record')}
          onPress={() => navigation.navigate('MountCheck')}
        />
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={BackupReminder}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={rides.some(ride => ride.state === 'ready') ? null : SampleRideRow}
        ListFooterComponentStyle={styles.item}
        contentContainerStyle={styles.list}
      />
      {rideToDelete && (
        <DeleteRideDialog
          ride={rideToDelete}
          onDeleted={() => setRideToDelete(null)}
          onCancel={() => setRideToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.cardGap },
  header: { paddingHorizontal: spacing.gutter },
  hero: { paddingHorizontal: spacing.cardGap, paddingTop: 4 },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
});
