import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii, sizes, tones } from '../../config/theme';
import type { BloodGroup } from '../../domain/blood/bloodGroups';

interface BloodGroupBadgeProps {
  bloodGroup: BloodGroup;
  size?: number;
}

export function BloodGroupBadge({
  bloodGroup,
  size = sizes.touchTarget,
}: BloodGroupBadgeProps) {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="title"
        color="dangerText"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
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
