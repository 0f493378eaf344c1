import type { Attachment } from '@quadside/rules/files/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AttachmentImage } from './AttachmentImage';

interface ImageTileProps {
  image: Attachment;
  /** The number of further pictures that have no tile. */
  hiddenCount: number;
  onPress: () => void;
}

export function ImageTile({ image, hiddenCount, onPress }: ImageTileProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles(buildStyles);
  const { id, fileName } = image;
  const label =
    hiddenCount > 0
      ? t('viewWithOthers', { fileName, count: hiddenCount })
      : t('view', { fileName });

  return (
    <View style={[styles.tile, styles.centered]}>
      <AttachmentImage
        attachmentId={id}
        variant="thumbnail"
        alt=""
        contentFit="cover"
        style={styles.layer}
        fallback={hiddenCount === 0 && <Icon name="image-off-outline" tone="muted" />}
      />
      {hiddenCount > 0 && (
        <View aria-hidden style={[styles.layer, styles.centered, styles.scrim]}>
          <Text variant="title" tone="onScrim">
            {t('hiddenCount', { hiddenCount })}
          </Text>
        </View>
      )}
      {/* Drawn last, so that the picture does not cover its pressed and focused states. */}
      <Touchable aria-label={label} onPress={onPress} style={[styles.layer, styles.button]} />
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  tile: { flex: 1, backgroundColor: palette.panel },
  centered: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
  scrim: { backgroundColor: palette.scrim },
  button: { outlineOffset: -spacing.xs },
}));
