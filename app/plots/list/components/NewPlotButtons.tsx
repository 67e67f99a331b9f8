import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button, type ButtonProps } from '@/components/Button';

type NewPlotButtonProps = Pick<ButtonProps, 'isIconOnly' | 'style'>;

export function QuickCaptureButton(props: NewPlotButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      icon="camera"
      label={t('plotList.quickCapture')}
      onPress={() => navigation.navigate('Capture')}
      {...props}
    />
  );
}

export function PasteLinkButton(props: NewPlotButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      variant="outlined"
      icon="link-variant"
      label={t('plotList.pasteLink')}
      onPress={() => navigation.navigate('PasteLink')}
      {...props}
    />
  );
}
