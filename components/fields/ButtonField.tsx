import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FIELD_HEIGHT, SPACING } from '@/constants/layout';

import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { FieldFrame } from './FieldFrame';

interface ButtonFieldProps {
  label: string;
  /** Null shows "Not set". */
  text: string | null;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a menu or sheet to change it. */
export function ButtonField({
  label,
  text,
  icon = 'menu-down',
  onPress,
}: ButtonFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayText = text ?? t('form.notSet');
  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}, ${displayText}`} onPress={onPress} style={styles.button}>
        <Typography variant="value" color={text === null ? 'onSurfaceVariant' : 'onSurface'}>
          {displayText}
        </Typography>
        <Icon name={icon} color="onSurface" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: FIELD_HEIGHT,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
