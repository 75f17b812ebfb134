import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent until shortly after the screen gains focus. The second tap of a double tap on a
 * form's Save would otherwise press the button that replaces it, and could start a recording.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
