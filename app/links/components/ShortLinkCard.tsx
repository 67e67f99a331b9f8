import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { ShortLinkStatus } from '@/core/links/linkState';

import { LINK_STATUS_APPEARANCE } from '../linkStatusAppearance';
import { LinkStatusCard } from './LinkStatusCard';

interface ShortLinkCardProps {
  status: ShortLinkStatus;
  onRequest: () => void;
}

export function ShortLinkCard({ status, onRequest }: ShortLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { actionKey } = LINK_STATUS_APPEARANCE[status];
  return (
    <LinkStatusCard
      status={status}
      title={t(`links.status.${status}.title`)}
      message={t(`links.status.${status}.message`)}
    >
      {actionKey && <Button variant="outlined" label={t(actionKey)} onPress={onRequest} />}
    </LinkStatusCard>
  );
}
