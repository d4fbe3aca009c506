import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';

/** A longer value takes a whole row. */
const MAX_HALF_WIDTH_LENGTH = 32;

export interface Fact {
  label: string;
  /** A fact without a value is not shown. */
  value: string | null;
}

export function FactGrid({ facts }: { facts: Fact[] }) {
  if (!facts.some(fact => fact.value)) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {facts.map(
        ({ label, value }) =>
          !!value && (
            <View
              key={label}
              style={[
                styles.fact,
                value.length > MAX_HALF_WIDTH_LENGTH && styles.fullWidth,
              ]}
            >
              <AppText variant="caption" color="textCaption">
                {label}
              </AppText>
              <AppText variant="label" selectable>
                {value}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.screen,
  },
  fact: {
    width: '50%',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs + 1,
  },
  fullWidth: { width: '100%' },
});
