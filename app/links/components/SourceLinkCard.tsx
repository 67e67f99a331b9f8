import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowDivider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { canOpenUrl } from '@/core/links/canOpenUrl';
import type { PlotDetail } from '@/core/plots/plot';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { useSourceLinkStatus } from '../hooks/useSourceLinkStatus';
import { LINK_STATUS_APPEARANCE } from '../linkStatusAppearance';

/** A Google place URL has several hundred characters. */
const MAX_DISPLAY_URL_LENGTH = 64;

interface SourceLinkCardProps {
  plot: PlotDetail;
}

export function SourceLinkCard({ plot }: SourceLinkCardProps): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { sourceLink } = plot;
  if (sourceLink === null) return null;

  const openableRowProps = {
    label: t('links.open'),
    trailingIcon: 'open-in-new',
    onPress: () => openUrl(sourceLink),
  } as const;

  return (
    <Card>
      <LinkStatusRow plot={plot} />
      <ListRow
        icon="link-variant"
        label={t('links.source')}
        description={formatDisplayUrl(sourceLink)}
        {...(canOpenUrl(sourceLink) && openableRowProps)}
      />
    </Card>
  );
}

function LinkStatusRow({ plot }: SourceLinkCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestLink } = useSourceLinkStatus(plot);
  if (status === null) return null;

  const { icon, tone, actionKey } = LINK_STATUS_APPEARANCE[status];
  return (
    <>
      <ListRow
        icon={icon}
        iconColor={tone}
        label={t(`links.status.${status}.title`)}
        description={t(`links.status.${status}.message`)}
        accessory={actionKey && <TextButton label={t(actionKey)} onPress={requestLink} />}
      />
      <RowDivider />
    </>
  );
}

function formatDisplayUrl(url: string): string {
  const address = url.replace(/^https?:\/\/(www\.)?/i, '');
  return address.length > MAX_DISPLAY_URL_LENGTH
    ? `${address.slice(0, MAX_DISPLAY_URL_LENGTH)}…`
    : address;
}
