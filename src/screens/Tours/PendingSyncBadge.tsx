import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { applyAlpha } from '../../config/colorMath';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useSessionStore } from '../../stores/sessionStore';
import { useSyncSummary } from '../Sync/useSyncSummary';

// An ordinary save is sent sooner than this, so the list does not jump after each one.
const SENDING_DELAY_MS = 3000;

export function PendingSyncBadge() {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore((session) => session.token !== null);
  const { badge, icon, tone, isSending = false } = useSyncSummary();
  const [isDelayOver, setIsDelayOver] = useState(false);

  useEffect(() => {
    if (!isSending) return;
    const timer = setTimeout(() => setIsDelayOver(true), SENDING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayOver(false);
    };
  }, [isSending]);

  if (badge === null || (isSending && !isDelayOver)) return null;

  const color = colors[tone];
  return (
    <Touchable
      aria-label={badge}
      onPress={() => navigation.navigate(isSignedIn ? 'SyncStatus' : 'SignIn')}
      style={styles.target}
    >
      <Row gap={spacing.sm} style={[styles.pill, { backgroundColor: applyAlpha(color, 0.14) }]}>
        <Icon name={icon} size={17} color={color} />
        <Text variant="label" color={color} style={styles.label}>
          {badge}
        </Text>
        {tone === 'primary' && <ActivityIndicator aria-hidden size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  pill: { paddingVertical: 6, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
