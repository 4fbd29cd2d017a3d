import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { flushEdits, selectHasSaveFailed } from './saveStatusSlice';

const RETRY_INTERVAL_MS = 10_000;

/** Shown for as long as edits cannot be saved, during which it also retries on its own. */
export function SaveFailureBanner() {
  const dispatch = useDispatch();
  const hasFailed = useSelector(selectHasSaveFailed);

  useEffect(() => {
    if (hasFailed) {
      const interval = setInterval(() => dispatch(flushEdits()), RETRY_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [dispatch, hasFailed]);

  return (
    hasFailed && (
      <Banner
        tone="error"
        title="Not saved"
        message="Storage may be full. Keep the app open."
        action={{ label: 'Retry', onPress: () => dispatch(flushEdits()) }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
