import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { OPENSTREETMAP_COPYRIGHT_URL, OSRM_URL } from '@/constants/creditUrls';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useOpenUrl } from '@/hooks/useOpenUrl';

/** The usage policy of the public OSRM server requires these three links. */
const CREDIT_LINKS = [
  { labelKey: 'route.osrmCredit', url: OSRM_URL },
  { labelKey: 'route.mapCredit', url: OPENSTREETMAP_COPYRIGHT_URL },
  { labelKey: 'route.fixMap', url: 'https://www.openstreetmap.org/fixthemap' },
] as const;

export function RoutingCredits(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View>
      <Typography variant="caption" color="onSurfaceVariant">
        {t('route.privacy')}
      </Typography>
      <View style={styles.links}>
        {CREDIT_LINKS.map(({ labelKey, url }) => (
          <Touchable
            key={url}
            role="link"
            aria-label={t(labelKey)}
            onPress={() => openUrl(url)}
            style={styles.link}
          >
            <Typography variant="caption" color="primary">
              {t(labelKey)}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  link: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
  },
});
