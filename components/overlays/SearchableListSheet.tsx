import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import { type SearchableOption, searchOptions } from '@/core/text/searchOptions';

import { RowDivider } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { BottomSheet } from './BottomSheet';
import { SearchField } from '../fields/SearchField';
import { MessageBlock } from '../states/MessageView';

interface ListOption extends SearchableOption {
  /** Secondary text at the end of the row. */
  detail: string;
}

interface SearchableListProps {
  options: ListOption[];
  selectedCode: string;
  /** Not called when the user picks the selected option again. */
  onChange: (code: string) => void;
  onClose: () => void;
}

interface SearchableListSheetProps extends SearchableListProps {
  title: string;
}

/** A single choice from a long list. The selected option comes first. */
export function SearchableListSheet({
  title,
  ...listProps
}: SearchableListSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={listProps.onClose}>
      <SearchableList {...listProps} />
    </BottomSheet>
  );
}

function SearchableList({
  options,
  selectedCode,
  onChange,
  onClose,
}: SearchableListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const frame = useSafeAreaFrame();
  const listRef = useRef<FlashListRef<ListOption>>(null);
  const [searchText, setSearchText] = useState('');
  const orderedOptions = [
    ...options.filter(({ code }) => code === selectedCode),
    ...options.filter(({ code }) => code !== selectedCode),
  ];

  function handleChangeText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleSelect(code: string): void {
    onClose();
    if (code !== selectedCode) onChange(code);
  }

  return (
    <>
      <View style={[styles.searchBar, { backgroundColor: colors.background }]}>
        <SearchField
          label={t('optionList.search')}
          value={searchText}
          onChangeText={handleChangeText}
        />
      </View>
      <View role="radiogroup" style={[styles.list, { height: frame.height }]}>
        <FlashList
          ref={listRef}
          data={searchOptions(orderedOptions, searchText)}
          keyExtractor={({ code }) => code}
          renderItem={({ item: { code, name, detail } }) => (
            <ChoiceRow
              role="radio"
              label={name}
              value={detail}
              isChecked={code === selectedCode}
              onPress={() => handleSelect(code)}
            />
          )}
          ItemSeparatorComponent={RowDivider}
          ListEmptyComponent={
            <View style={styles.emptyState}>
              <MessageBlock
                artwork="magnify"
                title={t('optionList.noMatchTitle')}
                message={t('search.noMatch')}
              />
            </View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  // Shrinks from the screen's height, so the sheet keeps its size while the results change.
  list: { flexShrink: 1 },
  emptyState: { paddingHorizontal: SPACING.lg },
});
