import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { darkColors } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';

export function EventCards({ ride }) {
  return (
    <View style={styles.row}>
      <EventCard
        kind="corners"
        count={ride.cornerCount}
        routeName="CornerList"
        params={{ rideId: ride.id }}
      />
      <EventCard
        kind="braking"
        count={ride.brakingZoneCount}
        routeName="BrakingZoneList"
        params={{ rideId: ride.id }}
      />
      {ride.firmMount && (
        <EventCard
          kind="wheelies"
          count={ride.wheelieCount}
          routeName="WheelieDetail"
          params={{ rideId: ride.id, wheelieId: 0 }}
        />
      )}
    </View>
  );
}

function EventCard({ kind, count, routeName, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = count > 0 ? () => navigation.navigate(routeName, params) : undefined;

  return (
    <Card accessible onPress={openScreen} style={styles.card}>
      <View style={styles.count}>
        <AppText variant="smallValue">{count}</AppText>
        {openScreen && <ChevronRight size={16} color={darkColors.secondaryText} />}
      </View>
      <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={1.3}>
        {t(`summary.events.${kind}`, { count })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  card: { flex: 1, paddingVertical: 12, paddingLeft: 14, paddingRight: 10 },
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
