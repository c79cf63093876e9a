import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import mapboxLogo from '../../../assets/mapbox-logo.png';
import { mapColors } from '../../theme/colors';
import { AppText } from '../AppText';

const LINKS = {
  mapbox: 'https://www.mapbox.com/about/maps/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  improve: 'https://apps.mapbox.com/feedback/',
};

/** The logo and links that Mapbox requires on every map that shows its tiles. */
export function Attribution() {
  const { t } = useTranslation();
  return (
    <View style={styles.attribution}>
      <Image source={mapboxLogo} accessibilityLabel={t('common.map.logo')} style={styles.logo} />
      {Object.entries(LINKS).map(([key, url]) => (
        <AppText
          key={key}
          role="link"
          variant="caption"
          allowFontScaling={false}
          onPress={() => Linking.openURL(url)}
          style={styles.link}
        >
          {t(`common.map.${key}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    pointerEvents: 'box-none',
  },
  logo: { width: 66, height: 17 },
  link: { color: mapColors.marker, opacity: 0.8, letterSpacing: -0.3 },
});
