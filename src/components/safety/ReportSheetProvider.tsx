import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { ReportTarget } from '../../store/api/safetyApi';
import { selectUser } from '../../store/sessionSlice';
import { ReportSheet } from './ReportSheet';

type OpenReportSheet = (target: ReportTarget) => void;

interface SheetState {
  target: ReportTarget;
  reporterId: string | undefined;
  visible: boolean;
}

const ReportSheetContext = createContext<OpenReportSheet | null>(null);

/** Holds one sheet outside every list, since a list can unmount a row while its sheet is open. */
export function ReportSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const userId = useAppSelector((state) => selectUser(state)?.id);
  // Kept after closing, so that reopening the same target restores what was typed.
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const openSheet = useCallback<OpenReportSheet>(
    (target) => setSheet({ target, reporterId: userId, visible: true }),
    [userId],
  );
  if (sheet && sheet.reporterId !== userId) setSheet(null);

  function closeSheet(targetId: string): void {
    setSheet((current) =>
      current?.target.id === targetId ? { ...current, visible: false } : current,
    );
  }

  return (
    <ReportSheetContext value={openSheet}>
      {children}
      {sheet && (
        <ReportSheet
          key={sheet.target.id}
          target={sheet.target}
          visible={sheet.visible}
          onClose={() => closeSheet(sheet.target.id)}
        />
      )}
    </ReportSheetContext>
  );
}

export function useReportSheet(): OpenReportSheet {
  return useRequiredContext(ReportSheetContext, 'ReportSheetProvider');
}
