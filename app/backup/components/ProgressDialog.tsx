import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Dialog } from '@/components/overlays/Dialog';
import { Typography } from '@/components/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';

import type { TaskProgress } from '../hooks/useCancellableTask';

interface ProgressDialogProps {
  title: string;
  progress: TaskProgress;
  onCancel: () => void;
}

/** The back button and the backdrop ask first, because a stray tap would discard minutes of work. */
export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  const { percent, isCancelling } = progress;

  // The system suspends the app when the screen locks.
  useEffect(() => systemActions.acquireWakeLock(), [systemActions]);

  if (isConfirming && !isCancelling) {
    return (
      <ConfirmDialog
        title={t('backup.stopTitle')}
        message={t('backup.stopMessage')}
        confirmLabel={t('backup.stop')}
        cancelLabel={t('backup.keepGoing')}
        onConfirm={onCancel}
        onClose={() => setIsConfirming(false)}
      />
    );
  }

  return (
    <Dialog title={title} onClose={() => setIsConfirming(true)}>
      <View style={styles.progress}>
        <View>
          <ProgressBar
            aria-label={title}
            aria-valuenow={percent ?? undefined}
            indeterminate={percent === null}
            progress={(percent ?? 0) / 100}
            style={styles.bar}
          />
        </View>
        <Typography isBold>
          {percent === null ? t('backup.preparing') : t('backup.percent', { percent })}
        </Typography>
      </View>
      <Typography color="onSurfaceVariant">{t('backup.keepOpen')}</Typography>
      <Button
        variant="outlined"
        label={t('actions.cancel')}
        isBusy={isCancelling}
        onPress={onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  bar: { height: SPACING.sm, borderRadius: RADIUS.badge },
});
