import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../themes';

/** Covers the screen briefly after it mounts, to absorb the second tap of a double tap. */
export default function TouchBlocker(): JSX.Element | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsActive(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View style={styles.blocker} /> : null;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view with no background.
  blocker: { position: 'absolute', inset: 0, backgroundColor: '#80808001' },
});
