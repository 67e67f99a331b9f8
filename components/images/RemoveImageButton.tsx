import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS, ROUND_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { ImageKind } from '@/core/images/image';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { DeleteImageDialog } from './DeleteImageDialog';

interface RemoveImageButtonProps {
  kind: ImageKind;
  imageIndex: number;
  onRemove: () => void;
}

/** The cross in the corner of an image. It asks first, because a camera photo has no other copy. */
export function RemoveImageButton({
  kind,
  imageIndex,
  onRemove,
}: RemoveImageButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const dialog = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t(`images.${kind}.remove`, { number: imageIndex + 1 })}
        onPress={dialog.open}
        style={styles.button}
      >
        <View style={[styles.icon, { backgroundColor: colors.overlay }]}>
          <Icon name="close" size={ICON_SIZE.sm} color="onOverlay" />
        </View>
      </Touchable>
      {dialog.isOpen && (
        <DeleteImageDialog
          kind={kind}
          imageIndex={imageIndex}
          onConfirm={onRemove}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { ...ROUND_TOUCH_TARGET, position: 'absolute', top: 0, right: 0 },
  icon: { padding: SPACING.xs, borderRadius: RADIUS.card },
});
