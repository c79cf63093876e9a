import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RoadIllustration } from '../RoadIllustration';

export function StepContent({ step }) {
  const { t } = useTranslation();
  const keyPrefix = `recording.onboarding.${step.key}`;

  return (
    <>
      <View style={styles.hero}>
        <RoadIllustration icon={step.icon} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" style={styles.centered}>
            {t(`${keyPrefix}.title`)}
          </AppText>
          <AppText tone="secondaryText" style={styles.centered}>
            {t(`${keyPrefix}.message`)}
          </AppText>
        </View>
      </View>
      <ListGroup>
        {Object.entries(step.points).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${keyPrefix}.${name}`)}
            subtitle={t(`${keyPrefix}.${name}Detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    gap: 24,
  },
  text: { gap: 6, maxWidth: 340 },
  centered: { textAlign: 'center' },
});
