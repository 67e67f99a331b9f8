import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { MessageView } from './MessageView';

/** For a screen whose plot, visit or plan was deleted from another screen. */
export function DeletedRecordView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      artwork="map-marker-remove-outline"
      title={t('errors.deletedTitle')}
      message={t('errors.deletedMessage')}
    >
      <Button label={t('actions.back')} onPress={() => navigation.goBack()} />
    </MessageView>
  );
}
