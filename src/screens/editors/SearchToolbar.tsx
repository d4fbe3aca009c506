import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchInput } from '../../components/SearchInput';
import { spacing } from '../../config/theme';

export function SearchToolbar(props: ComponentProps<typeof SearchInput>) {
  return (
    <View style={styles.toolbar}>
      <SearchInput {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
