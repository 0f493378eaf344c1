import { defineStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';

const MIN_ROW_HEIGHT = 52;
// Keeps the scores near the names when a wide window has few columns.
const MAX_NAME_WIDTH = 360;

/** Shared by the headings and the rows, so that their columns line up. */
export const buildTableStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_ROW_HEIGHT,
    ...buildBottomBorder(palette),
  },
  headings: {
    backgroundColor: palette.panel,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
  nameCell: {
    justifyContent: 'center',
    paddingStart: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  nameColumn: { flex: 1, maxWidth: MAX_NAME_WIDTH },
  nameLine: { width: '100%', paddingEnd: sizes.gutter, paddingBottom: 0 },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
}));
