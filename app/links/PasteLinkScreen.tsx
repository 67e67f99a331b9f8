import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { NoticeBanner } from '@/components/NoticeBanner';
import { FormScreen } from '@/components/screen/FormScreen';
import { MessageBlock } from '@/components/states/MessageView';
import { useDependencies } from '@/context/DependenciesContext';
import { MAX_LINK_TEXT_LENGTH } from '@/core/links/maxLinkTextLength';
import { useObservable } from '@/hooks/useObservable';

import { MessagePreview } from './components/MessagePreview';
import { usePasteLinkForm } from './hooks/usePasteLinkForm';

const MIN_FIELD_HEIGHT = 124;
/** A longer message scrolls inside the field, so that the preview stays on screen. */
const MAX_FIELD_HEIGHT = 200;

export function PasteLinkScreen({ route }: ScreenProps<'PasteLink'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useObservable(useDependencies().isOnline);
  const form = usePasteLinkForm(route.params?.restoredForm);
  const canSave = !form.isEmpty && !form.isTooLong;
  const isTextOnly = canSave && form.link.kind === 'unparseable' && form.pin === null;

  const offlineBanner = (
    <NoticeBanner tone="primary" icon="wifi-off" message={t('pasteLink.offline')} />
  );
  const clearButton = (
    <IconButton
      icon="backspace-outline"
      label={t('pasteLink.clear')}
      onPress={() => form.setText('')}
    />
  );

  return (
    <FormScreen
      title={t('plotList.pasteLink')}
      form={form}
      onSave={form.saveDraft}
      saveLabel={t(isTextOnly ? 'pasteLink.saveTextOnly' : 'actions.save')}
      isSaveDisabled={!canSave}
      banner={!isOnline && offlineBanner}
      headerActions={form.text !== '' && clearButton}
    >
      <TextField
        kind="paragraph"
        label={t('pasteLink.field')}
        value={form.text}
        isInvalid={form.isTooLong}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={form.setText}
        style={styles.field}
      />
      {form.isTooLong && (
        <FieldMessage isError message={t('pasteLink.tooLong', { limit: MAX_LINK_TEXT_LENGTH })} />
      )}
      {form.text === '' && (
        <MessageBlock
          artwork="link-variant"
          title={t('pasteLink.emptyTitle')}
          message={t('pasteLink.emptyMessage')}
        >
          <Button
            variant="outlined"
            icon="content-paste"
            label={t('pasteLink.paste')}
            onPress={form.readClipboard}
          />
        </MessageBlock>
      )}
      {canSave && <MessagePreview form={form} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_FIELD_HEIGHT, maxHeight: MAX_FIELD_HEIGHT },
});
