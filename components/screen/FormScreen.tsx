import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_MESSAGE_HEIGHT, SPACING } from '@/constants/layout';
import type { FormState } from '@/hooks/forms/useDiaryForm';

import { Button } from '../Button';
import { NoticeBanner } from '../NoticeBanner';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { CameraPermissionBanner } from '../PermissionBanners';
import { ActionBar } from './ActionBar';
import { PageContent } from './PageContent';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { ErrorBanner } from '../ErrorBanner';

interface FormScreenProps {
  title: string;
  form: FormState;
  onSave: () => void;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  /** Shown above Save, in place of the form's own error. */
  validationMessage?: string | null;
  banner?: ReactNode;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The frame of every form. The focused field, the error and Save stay above the keyboard. */
export function FormScreen({
  title,
  form,
  onSave,
  saveLabel,
  isSaveDisabled,
  validationMessage,
  banner,
  headerActions,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const errorMessage = validationMessage ?? form.errorMessage;

  const header = (
    <StackHeader title={title} leaveAction="close">
      {headerActions}
    </StackHeader>
  );
  const footer = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {errorMessage !== null && (
        <ScrollView style={styles.error}>
          <ErrorBanner message={errorMessage} />
        </ScrollView>
      )}
      <ActionBar>
        <Button
          icon="check"
          label={saveLabel ?? t('actions.save')}
          isBusy={form.isSaving || form.imagePicker.isImporting}
          isDisabled={isSaveDisabled}
          onPress={onSave}
        />
      </ActionBar>
    </KeyboardStickyView>
  );

  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
      >
        {form.isRestored && (
          <NoticeBanner tone="primary" icon="history" message={t('form.restored')} />
        )}
        {banner}
        {form.imagePicker.isCameraDenied && <CameraPermissionBanner />}
        <PageContent>{children}</PageContent>
      </KeyboardAwareScrollView>
      {form.leaveGuard.isAsking && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={form.leaveGuard.confirmLeave}
          onClose={form.leaveGuard.closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 0, maxHeight: MAX_MESSAGE_HEIGHT },
});
