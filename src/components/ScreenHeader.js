import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A tab's large title, or a pushed screen's title beside the back button. */
export function ScreenHeader({ title, subtitle, isTab, actions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={isTab ? 1 : 2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="label"
            tone="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  titles: { flex: 1, paddingLeft: 4 },
}));
