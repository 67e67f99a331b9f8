import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/states/MessageView';

interface TooFewPlotsViewProps {
  title: string;
  message: string;
}

export function TooFewPlotsView({ title, message }: TooFewPlotsViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView artwork="scale-balance" title={title} message={message}>
      <Button label={t('actions.back')} onPress={() => navigation.goBack()} />
    </MessageView>
  );
}
