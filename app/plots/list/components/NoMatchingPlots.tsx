import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageBlock } from '@/components/states/MessageView';

import type { PlotFilters } from '../hooks/usePlotFilters';

interface NoMatchingPlotsProps {
  filters: PlotFilters;
}

export function NoMatchingPlots({ filters }: NoMatchingPlotsProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, statusFilter, setSearchText, setStatusFilter } = filters;

  if (searchText.trim() !== '') {
    const message =
      statusFilter === 'archived' ? t('search.noMatch') : t('plotList.noMatchMessage');
    return (
      <MessageBlock artwork="magnify" title={t('plotList.noMatchTitle')} message={message}>
        <Button variant="outlined" label={t('search.clear')} onPress={() => setSearchText('')} />
      </MessageBlock>
    );
  }

  return (
    <MessageBlock
      artwork="filter-outline"
      title={t('plotList.noMatchTitle')}
      message={t(`plotList.emptyFilter.${statusFilter}`)}
    >
      {statusFilter === 'current' ? (
        <Button
          variant="outlined"
          label={t('plotList.showArchived')}
          onPress={() => setStatusFilter('archived')}
        />
      ) : (
        <Button
          variant="outlined"
          label={t('plotList.showAll')}
          onPress={() => setStatusFilter('current')}
        />
      )}
    </MessageBlock>
  );
}
