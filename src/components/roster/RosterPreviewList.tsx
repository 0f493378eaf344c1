import type { RosterPreview, RosterProblem, RosterRow } from '@quadside/rules/sheets/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { formatFacts } from '../../utils/formatFacts';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusBlock } from '../ui/StatusBlock';
import { Tabs } from '../ui/Tabs';
import { Text } from '../ui/Text';
import { RosterPersonRow } from './RosterPersonRow';

type PreviewTab = 'people' | 'problems';
type PreviewItem = RosterRow | RosterProblem;

interface RosterPreviewListProps {
  preview: RosterPreview;
  header: ReactElement;
}

function ProblemRow({ rowNumber, value, message }: RosterProblem): ReactElement {
  const { t } = useTranslation('roster');
  return (
    <ListRow title={formatFacts(t('import.problemRow', { rowNumber }), value)}>
      <Text variant="caption" tone="warning">
        {message}
      </Text>
    </ListRow>
  );
}

function renderItem({ item }: ListRenderItemInfo<PreviewItem>): ReactElement {
  return 'email' in item ? <RosterPersonRow person={item} /> : <ProblemRow {...item} />;
}

export function RosterPreviewList({ preview, header }: RosterPreviewListProps): ReactElement {
  const { t } = useTranslation('roster');
  const [selectedTab, setSelectedTab] = useState<PreviewTab>();
  const itemsByTab = { people: preview.rows, problems: preview.problems };
  const tabs = (['people', 'problems'] as const).filter((name) => itemsByTab[name].length > 0);
  const activeTab = tabs.find((name) => name === selectedTab) ?? tabs[0] ?? 'people';

  function getTabLabel(tab: PreviewTab): string {
    return t(`import.tabs.${tab}`, { total: itemsByTab[tab].length });
  }

  return (
    <FlatList<PreviewItem>
      data={itemsByTab[activeTab]}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header}
          {tabs.length > 1 ? (
            <Tabs
              options={tabs.map((value) => ({ value, label: getTabLabel(value) }))}
              value={activeTab}
              onChange={setSelectedTab}
            />
          ) : (
            <SectionHeader title={getTabLabel(activeTab)} />
          )}
        </>
      }
      ListEmptyComponent={
        <StatusBlock
          status="empty"
          icon="account-search-outline"
          title={t('import.noPeopleTitle')}
          message={t('import.noPeopleMessage')}
        />
      }
    />
  );
}
