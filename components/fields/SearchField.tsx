import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useFontScale';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BareTextInput } from './BareTextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  // A placeholder cannot wrap.
  const placeholder = useIsLargeText() ? t('search.placeholder') : label;

  return (
    <Card style={styles.bar}>
      <Icon name="magnify" color="accent" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('search.clear')} onPress={() => onChangeText('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.sm },
});
