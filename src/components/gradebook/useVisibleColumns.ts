import type { GradebookAssignment } from '@quadside/rules/gradebook/types';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { sizes } from '../../styles/scales';

const COMPACT_WIDTHS = { minName: 120, score: 66 };
const REGULAR_WIDTHS = { minName: 220, score: 86 };

export interface TableColumns {
  assignments: GradebookAssignment[];
  /** The width of each assignment's column, and of the total's. */
  width: number;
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
  const [requestedIndex, setFirstIndex] = useState(Infinity);

  const widths = breakpoint === 'compact' ? COMPACT_WIDTHS : REGULAR_WIDTHS;
  const tableWidth = breakpoint === 'wide' ? windowWidth - sizes.sidebar : windowWidth;
  const width = widths.score * fontScale;
  const visibleCount = Math.max(1, Math.floor((tableWidth - widths.minName - width) / width));
  const totalCount = assignments?.length ?? 0;
  const firstIndex = Math.max(0, Math.min(requestedIndex, totalCount - visibleCount));

  const columns = useMemo(
    () => ({ assignments: assignments?.slice(firstIndex, firstIndex + visibleCount) ?? [], width }),
    [assignments, firstIndex, visibleCount, width],
  );
  return { columns, firstIndex, totalCount, setFirstIndex };
}
