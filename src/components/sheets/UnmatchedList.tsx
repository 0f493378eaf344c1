import type { MatchReport } from '@quadside/rules/sheets/fillIn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { formatFacts } from '../../utils/formatFacts';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface UnmatchedListProps {
  report: MatchReport;
  header: ReactElement;
}

interface UnmatchedItem {
  key: string;
  title: string;
  subtitle: string;
  reason?: string;
}

/** The people who appear only in the campus file or only in the class, below `header`. */
export function UnmatchedList({ report, header }: UnmatchedListProps): ReactElement {
  const { t } = useTranslation('sheets');
  const rows = report.unmatchedRows.map(({ rowNumber, name, identifier, reason }) => ({
    key: String(rowNumber),
    title: name || identifier,
    subtitle: formatFacts(t('rowNumber', { rowNumber }), name && identifier),
    reason: t(`reason.${reason}`),
  }));
  const students = report.unmatchedStudents.map(({ id, name, email }) => ({
    key: id,
    title: name,
    subtitle: email ?? t('formerMember'),
  }));
  const sections = [
    { title: t('unmatchedRows', { total: rows.length }), data: rows },
    { title: t('unmatchedStudents', { total: students.length }), data: students },
  ];

  return (
    <SectionList<UnmatchedItem, { title: string }>
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderItem={({ item }) => (
        <ListRow title={item.title} subtitle={item.subtitle}>
          {item.reason && (
            <Text variant="caption" tone="warning">
              {item.reason}
            </Text>
          )}
        </ListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: sizes.gutter },
});
