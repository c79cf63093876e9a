import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ErrorState } from '../components/ErrorState';
import { launchApp } from '../data/launch';
import { createStyleHook } from '../theme/createStyleHook';

/** Renders its children once the settings and the list of rides are loaded. */
export function LaunchGate({ children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [status, setStatus] = useState('loading');

  const startLaunch = useCallback(() => {
    setStatus('loading');
    dispatch(launchApp()).then(
      () => setStatus('ready'),
      error => {
        console.warn('Launch failed', error);
        setStatus('failed');
      },
    );
  }, [dispatch]);
  useEffect(startLaunch, [startLaunch]);

  if (status === 'ready') {
    return children;
  }
  return (
    <View style={styles.screen}>
      {status === 'failed' && <ErrorState message={t('rides.loadFailed')} onRetry={startLaunch} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
