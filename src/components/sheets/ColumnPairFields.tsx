import type { ColumnPair, FillInPreview } from '@quadside/rules/sheets/fillIn';
import type { GradebookAssignment } from '@quadside/rules/gradebook/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { SelectRow } from '../ui/SelectRow';
import { SettingsGroup } from '../ui/SettingsGroup';

interface ColumnPairFieldsProps {
  preview: FillInPreview;
  pairs: ColumnPair[];
  disabled: boolean;
  onChange: (pairs: ColumnPair[]) => void;
}

export function ColumnPairFields({
  preview: { assignments, columns },
  pairs,
  disabled,
  onChange,
}: ColumnPairFieldsProps): ReactElement {
  const { t } = useTranslation('sheets');
  if (assignments.length === 0) return <Banner variant="box" message={t('noAssignments')} />;
  if (columns.length === 0) return <Banner variant="box" message={t('noColumns')} />;

  const columnOptions = columns.map(({ index, header, maxScore }) => ({
    value: index,
    label: header,
    description: maxScore === null ? undefined : t('maxScore', { maxScore }),
  }));

  function getColumnIndex(postId: string): number | null {
    return pairs.find((pair) => pair.postId === postId)?.columnIndex ?? null;
  }

  /** Choosing a column takes it from the assignment that had it. */
  function selectColumn(postId: string, columnIndex: number | null): void {
    const otherPairs = pairs.filter(
      (pair) => pair.postId !== postId && pair.columnIndex !== columnIndex,
    );
    onChange(columnIndex === null ? otherPairs : [...otherPairs, { postId, columnIndex }]);
  }

  function listWarnings({ postId, title, maxScore, holdScores }: GradebookAssignment): string[] {
    const columnIndex = getColumnIndex(postId);
    if (columnIndex === null) return [];
    const columnMaxScore = columns.find(({ index }) => index === columnIndex)?.maxScore ?? maxScore;
    return [
      ...(columnMaxScore === maxScore
        ? []
        : [t('maxScoreMismatch', { title, maxScore, columnMaxScore })]),
      ...(holdScores ? [t('heldScores', { title })] : []),
    ];
  }

  return (
    <>
      {[...new Set(assignments.flatMap(listWarnings))].map((warning) => (
        <Banner key={warning} variant="box" tone="warning" message={warning} />
      ))}
      <SettingsGroup title={t('pairsTitle')} hint={t('pairsHint')}>
        {assignments.map(({ postId, title, maxScore }) => (
          <SelectRow
            key={postId}
            label={title}
            description={t('maxScore', { maxScore })}
            options={[{ value: null, label: t('unpaired') }, ...columnOptions]}
            value={getColumnIndex(postId)}
            disabled={disabled}
            onChange={(columnIndex) => selectColumn(postId, columnIndex)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
