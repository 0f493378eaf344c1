import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { SearchField } from '../ui/SearchField';

/** A search field that stays above a full-width list. */
export function SearchBar(fieldProps: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField maxLength={MAX_LENGTH.searchQuery} {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: sizes.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
