import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { TextAction } from '@/components/TextButton';

/** Replaces missing values, and opens the form that adds them. */
export function EditPrompt({ label, onPress }: TextAction): ReactElement {
  return (
    <Card>
      <ListRow
        icon="plus-circle-outline"
        label={label}
        labelColor="primary"
        trailingIcon="chevron-right"
        onPress={onPress}
      />
    </Card>
  );
}
