import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChoiceRow } from '@/components/ChoiceRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SORT_ORDERS, type SortOrder } from '@/core/settings/settings';
import { useDisclosure } from '@/hooks/useDisclosure';

interface SortChipProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortChip({ sortOrder, onChange }: SortChipProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = t(`plotList.sortOrder.${sortOrder}`);

  function handleSelect(selectedOrder: SortOrder): void {
    sheet.close();
    onChange(selectedOrder);
  }

  return (
    <>
      <Chip
        isSelected
        icon="sort"
        trailingIcon="menu-down"
        label={label}
        accessibilityLabel={t('plotList.sortedBy', { order: label })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={t('plotList.sortTitle')} onClose={sheet.close}>
          <ScrollView>
            {SORT_ORDERS.map((order) => (
              <ChoiceRow
                key={order}
                role="radio"
                label={t(`plotList.sortOrder.${order}`)}
                isChecked={order === sortOrder}
                onPress={() => handleSelect(order)}
              />
            ))}
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}
