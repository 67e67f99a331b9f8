import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_MESSAGE_HEIGHT, RADIUS } from '@/constants/layout';
import { useShowSnackbar, useSnackbarMessage } from '@/context/SnackbarContext';

import { Typography } from '../Typography';

export function ScreenSnackbar(): ReactElement | null {
  const isFocused = useIsFocused();
  const message = useSnackbarMessage();
  const showSnackbar = useShowSnackbar();
  if (!isFocused || message === null) return null;

  return (
    <Snackbar
      key={message}
      visible
      onDismiss={() => showSnackbar(null)}
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
    >
      <ScrollView style={styles.message}>
        <Typography role="alert" color="surface">
          {message}
        </Typography>
      </ScrollView>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  message: { maxHeight: MAX_MESSAGE_HEIGHT },
  wrapper: { paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.card },
});
