import type { GradebookAssignment } from '@quadside/rules/gradebook/types';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { sizes } from '../../styles/scales';

const COMPACT_WIDTHS = { minName: 120, minScore: 66, maxScore: 80 };
const REGULAR_WIDTHS = { minName: 220, minScore: 86, maxScore: 140 };

export interface TableColumns {
  assignments: GradebookAssignment[];
  /** The width of each assignment's column, and of the total's. */
  width: number;
  /** At large text sizes, a name takes a line of its own above the scores. */
  isStacked: boolean;
}

export interface VisibleColumns {
  columns: TableColumns;
  firstIndex: number;
  totalCount: number;
  setFirstIndex: (index: number) => void;
}

/** Selects as many assignments as fit between the names and the total, starting with the latest. */
export function useVisibleColumns(assignments: GradebookAssignment[] | undefined): VisibleColumns {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const breakpoint = useBreakpoint();
  const insets = useSafeAreaInsets();
  const [requestedIndex, setFirstIndex] = useState(Infinity);

  const widths = breakpoint === 'compact' ? COMPACT_WIDTHS : REGULAR_WIDTHS;
  const sidebarWidth = breakpoint === 'wide' ? sizes.sidebar : 0;
  const tableWidth = windowWidth - sidebarWidth - insets.left - insets.right;
  const totalCount = assignments?.length ?? 0;
  const minWidth = widths.minScore * fontScale;
  const widthBesideNames = tableWidth - widths.minName * fontScale;
  const isStacked = widthBesideNames < 2 * minWidth;
  const scoresWidth = isStacked ? tableWidth : widthBesideNames;
  // The total takes one of the score columns.
  const fittingCount = Math.max(1, Math.floor(scoresWidth / minWidth) - 1);
  const visibleCount = Math.min(fittingCount, totalCount);
  const width = Math.min(widths.maxScore * fontScale, Math.floor(scoresWidth / (visibleCount + 1)));
  const firstIndex = Math.max(0, Math.min(requestedIndex, totalCount - visibleCount));

  const columns = useMemo(
    () => ({
      assignments: assignments?.slice(firstIndex, firstIndex + visibleCount) ?? [],
      width,
      isStacked,
    }),
    [assignments, firstIndex, visibleCount, width, isStacked],
  );
  return { columns, firstIndex, totalCount, setFirstIndex };
}
