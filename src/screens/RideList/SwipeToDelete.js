import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { createStyleHook } from '../../theme/createStyleHook';
import { PRESSED_OPACITY } from '../../theme/dimensions';
import { useTheme } from '../../theme/ThemeProvider';

/** Makes a ride's card a button. A swipe to the left, or a screen reader's action, asks to delete it. */
export function SwipeToDelete({ ride, onPress, onDelete, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeable = useRef(null);
  const [isPressed, setIsPressed] = useState(false);

  // The list recycles this component for other rides.
  useEffect(() => swipeable.current.reset(), [ride.id]);

  function handleOpen() {
    swipeable.current.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={64}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
    >
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityActions={[{ name: 'activate' }, { name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={event =>
          event.nativeEvent.actionName === 'delete' ? onDelete() : onPress()
        }
        activeOpacity={0}
        rippleColor="transparent"
        onActiveStateChange={setIsPressed}
        onPress={onPress}
      >
        <View style={styles.backing}>
          <View style={isPressed && styles.pressed}>{children}</View>
        </View>
      </RectButton>
    </ReanimatedSwipeable>
  );
}

const renderDeleteAction = () => <DeleteAction />;

const DeleteAction = memo(function DeleteAction() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.action}>
      <Trash size={22} color={colors.danger} />
      <AppText variant="strongLabel" tone="danger">
        {t('common.delete')}
      </AppText>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  container: { overflow: 'visible' },
  backing: { backgroundColor: colors.background },
  pressed: { opacity: PRESSED_OPACITY },
  action: { width: 96, alignItems: 'center', justifyContent: 'center', gap: 4 },
}));
