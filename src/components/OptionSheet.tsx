import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { matchNames } from '../domain/search/matchNames';
import { useFormatter } from '../i18n/useFormatter';
import { AppText } from './AppText';
import { InlineIcon, type IconName } from './Icon';
import { Column } from './Layout';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Other names that the search field matches, such as the name in the other language. */
  aliases?: readonly string[];
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
  isSearchable?: boolean;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
}: OptionSheetProps<Value>) {
  const { t } = useFormatter();
  const [query, setQuery] = useState('');
  const matchingOptions = matchNames(options, query, option => [
    option.label,
    ...(option.aliases ?? []),
  ]);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      toolbar={
        isSearchable && <SearchInput value={query} onChange={setQuery} />
      }
    >
      <View role="radiogroup">
        {matchingOptions.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              {option.icon && (
                <InlineIcon name={option.icon} size={22} color={colors.link} />
              )}
              <Column fill>
                <AppText variant={isSelected ? 'subheading' : 'body'}>
                  {option.label}
                </AppText>
              </Column>
              {isSelected && (
                <InlineIcon
                  name="checkmark-circle"
                  size={22}
                  color={colors.link}
                />
              )}
            </Touchable>
          );
        })}
      </View>
      {matchingOptions.length === 0 && (
        <AppText variant="small" color="textSecondary" align="center">
          {t('common.noMatches')}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primaryTint },
});
