import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';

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
            <View key={label} style={styles.fact}>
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
  // A fact that does not fit in half a row takes a whole one.
  fact: {
    minWidth: '50%',
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs + 1,
  },
});
