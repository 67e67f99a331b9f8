import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorView } from '@/components/states/ErrorView';
import { useDiaryTheme } from '@/context/ThemeContext';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  const { colors } = useDiaryTheme();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.background }]}>
      <ErrorView {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
