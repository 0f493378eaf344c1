import type { Attachment } from '@quadside/rules/files/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius } from '../../styles/scales';
import { Modal } from '../ui/Modal';
import { ImageTile } from './ImageTile';
import { ImageViewer } from './ImageViewer';

const MAX_TILE_COUNT = 4;
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;
const GRID_ASPECT_RATIO = 3 / 2;
const TILE_GAP = 2;

interface ImageGridProps {
  images: Attachment[];
}

function getAspectRatio(images: Attachment[]): number {
  const size = images.length === 1 ? images[0]?.image : null;
  if (!size) return GRID_ASPECT_RATIO;
  return Math.min(Math.max(size.width / size.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Up to two tiles form one row. With more, the last two form a second row. */
function splitIntoRows(tiles: Attachment[]): Attachment[][] {
  return tiles.length <= 2 ? [tiles] : [tiles.slice(0, -2), tiles.slice(-2)];
}

/** Thumbnails that open full screen. */
export function ImageGrid({ images }: ImageGridProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles(buildStyles);
  const [viewer, setViewer] = useState({ isVisible: false, initialIndex: 0 });
  const closeViewer = (): void => setViewer({ ...viewer, isVisible: false });
  const tiles = images.slice(0, MAX_TILE_COUNT);

  return (
    <View style={[styles.grid, { aspectRatio: getAspectRatio(images) }]}>
      {splitIntoRows(tiles).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((image) => (
            <ImageTile
              key={image.id}
              image={image}
              hiddenCount={image === tiles.at(-1) ? images.length - tiles.length : 0}
              onPress={() => setViewer({ isVisible: true, initialIndex: images.indexOf(image) })}
            />
          ))}
        </View>
      ))}
      <Modal visible={viewer.isVisible} label={t('viewer.label')} onClose={closeViewer}>
        <ImageViewer images={images} initialIndex={viewer.initialIndex} onClose={closeViewer} />
      </Modal>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  grid: { ...buildRoundedBorder(palette, radius.md), gap: TILE_GAP, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row', gap: TILE_GAP },
}));
