import { useNavigation } from '@react-navigation/native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors } from '../../config/theme';

function RouteIllustration() {
  return (
    <Svg aria-hidden width={260} height={160} viewBox="0 0 260 160">
      <Circle cx={222} cy={36} r={30} fill={colors.highlight} opacity={0.14} />
      <Path
        d="M44 133C76 136 78 84 112 80S158 94 180 92S210 76 220 58"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1.5 9"
      />
      <Circle cx={30} cy={131} r={8} fill="none" stroke={colors.primary} strokeWidth={3} />
      <Path
        d="M222 52C216 44 210 37 210 30a12 12 0 0 1 24 0c0 7-6 14-12 22Z"
        fill={colors.highlight}
      />
      <Circle cx={222} cy={30} r={4.2} fill={colors.background} />
    </Svg>
  );
}

export function NoToursState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<RouteIllustration />}
      title="No tours yet"
      message="Start with the last trip you took, or bring in one that a friend shared."
    >
      <Button label="New tour" icon="plus" onPress={() => navigation.navigate('TourEdit')} />
      <Button
        label="Import"
        aria-label="Import a tour"
        icon="tray-arrow-down"
        variant="secondary"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
