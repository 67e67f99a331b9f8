import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/IconText';
import { MessageView } from '@/components/states/MessageView';
import { SPACING } from '@/constants/layout';

import { FieldIllustration } from './FieldIllustration';
import { PasteLinkButton, QuickCaptureButton } from './NewPlotButtons';

export function FirstRunView(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      artwork={<FieldIllustration />}
      title={t('plotList.firstRunTitle')}
      message={t('plotList.firstRunMessage')}
    >
      <QuickCaptureButton />
      <PasteLinkButton />
      <View style={styles.privacyNote}>
        <IconText icon="lock-outline" text={t('plotList.privacyNote')} />
      </View>
    </MessageView>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', justifyContent: 'center', marginTop: SPACING.sm },
});
