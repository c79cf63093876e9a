import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ErrorState } from '../components/ErrorState';
import { GpsIndicator } from '../components/GpsIndicator';
import { Screen } from '../components/Screen';
import { useLiveStatus, useRecorderState } from '../data/recording';
import { useServices } from '../data/ServicesContext';
import { useFormatter } from '../data/settings';
import { StopButton } from './Recording/StopButton';

export function RecordingScreen() {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const formatter = useFormatter();
  const { status } = useRecorderState();
  const { elapsedS, gpsQuality } = useLiveStatus();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  const isRecording = status === 'recording';
  const elapsedText = formatter.formatClock(elapsedS);

  // The recorder's status shows a failure to the rider.
  const handleStop = () => recorder.stop().catch(error => console.warn('Stop failed', error));

  if (status === 'save_failed') {
    return (
      <Screen>
        <ErrorState
          title={t('recording.live.saveFailedTitle')}
          message={t('recording.live.saveFailedMessage')}
          onRetry={handleStop}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.content}>
        <GpsIndicator quality={gpsQuality} />
        <View style={styles.group}>
          <AppText role="heading" variant="overline" tone="secondaryText">
            {t(isRecording ? 'recording.live.recording' : 'recording.live.saving')}
          </AppText>
          <AppText
            role="timer"
            accessibilityLabel={t('recording.live.elapsed', { time: elapsedText })}
            variant="value"
            maxFontSizeMultiplier={1}
            style={styles.elapsed}
          >
            {elapsedText}
          </AppText>
          <AppText tone="secondaryText" maxFontSizeMultiplier={1.4} style={styles.hint}>
            {t('recording.live.hint')}
          </AppText>
        </View>
        <View style={styles.stop}>
          <StopButton isDisabled={!isRecording} onStop={handleStop} />
          <AppText tone="secondaryText" maxFontSizeMultiplier={1.4}>
            {t('recording.live.holdHint')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: 16, paddingVertical: 32, justifyContent: 'space-between' },
  group: { alignItems: 'center', gap: 4 },
  elapsed: { fontSize: 68, lineHeight: 80, letterSpacing: -2 },
  hint: { textAlign: 'center' },
  stop: { alignItems: 'center', gap: 14 },
});
