import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS } from '@/constants/layout';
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
      <Typography role="alert" color="surface">
        {message}
      </Typography>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.card },
});
