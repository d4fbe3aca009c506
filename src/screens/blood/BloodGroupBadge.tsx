import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii, sizes, tones } from '../../config/theme';
import type { BloodGroup } from '../../domain/blood/bloodGroups';

const MAX_SCALE = 1.5;

interface BloodGroupBadgeProps {
  bloodGroup: BloodGroup;
  /** The diameter at the default text size. */
  size?: number;
}

export function BloodGroupBadge({
  bloodGroup,
  size = sizes.touchTarget,
}: BloodGroupBadgeProps) {
  const { fontScale } = useWindowDimensions();
  const diameter = size * Math.min(fontScale, MAX_SCALE);
  return (
    <View style={[styles.circle, { width: diameter, height: diameter }]}>
      <AppText
        variant="title"
        color="dangerText"
        allowFontScaling={false}
        style={{ fontSize: diameter / 3, lineHeight: diameter / 2 }}
      >
        {bloodGroup}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.red.background,
  },
});
