import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { spacing } from '../theme/dimensions';

export function LicencesScreen() {
  const { t } = useTranslation();
  const [selected, setSelected] = useState(null);
  // Required here, so that a launch does not evaluate it.
  const licences = require('../../assets/licences.json');

  return (
    <Screen
      isScrollable={false}
      title={t('settings.licences')}
      subtitle={t('settings.licencesSubtitle')}
    >
      <FlashList
        data={licences}
        keyExtractor={licence => licence.name}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setSelected(item)} />
        )}
        contentContainerStyle={styles.list}
      />
      {selected && (
        <Sheet title={selected.name} onClose={() => setSelected(null)}>
          <AppText variant="label">{selected.text}</AppText>
          <Button variant="secondary" label={t('common.done')} onPress={() => setSelected(null)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter + 4 },
});
