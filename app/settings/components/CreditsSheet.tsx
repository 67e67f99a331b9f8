import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RowDivider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { OPENSTREETMAP_COPYRIGHT_URL, OSRM_URL } from '@/constants/creditUrls';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const CREDITS = [
  { subject: 'routing', name: 'OSRM', url: OSRM_URL },
  { subject: 'roads', name: 'OpenStreetMap', url: OPENSTREETMAP_COPYRIGHT_URL },
  { subject: 'maps', name: 'Google Maps', url: 'https://www.google.com/help/terms_maps/' },
  { subject: 'names', name: 'Unicode CLDR', url: 'https://www.unicode.org/license.txt' },
  { subject: 'fonts', name: 'Noto Sans', url: 'https://fonts.google.com/noto' },
  { subject: 'icons', name: 'Material Design Icons', url: 'https://pictogrammers.com' },
] as const;

interface CreditsSheetProps {
  onClose: () => void;
}

export function CreditsSheet({ onClose }: CreditsSheetProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  function handleOpenLink(url: string): void {
    // The sheet would cover the snackbar that reports a failure.
    onClose();
    openUrl(url);
  }

  return (
    <BottomSheet title={t('credits.title')} onClose={onClose}>
      <ScrollView>
        {CREDITS.map(({ subject, name, url }) => (
          <Fragment key={subject}>
            <RowDivider />
            <ListRow
              role="link"
              label={name}
              description={t(`credits.${subject}`)}
              trailingIcon="open-in-new"
              onPress={() => handleOpenLink(url)}
            />
          </Fragment>
        ))}
        <RowDivider />
        <View accessible>
          <ListRow label={t('credits.translationsTitle')} description={t('credits.translations')} />
        </View>
      </ScrollView>
    </BottomSheet>
  );
}
