import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { sizes } from '../../styles/scales';
import { Page } from '../ui/Page';
import { TopHeader } from '../ui/TopHeader';
import { ConversationList } from './ConversationList';
import { NewMessageButton } from './NewMessageButton';

interface ConversationSplitViewProps {
  selectedId?: string;
  children: ReactNode;
}

/** Puts the conversation list beside `children` in a wide window. */
export function ConversationSplitView({
  selectedId,
  children,
}: ConversationSplitViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const isWide = useBreakpoint() === 'wide';
  const header = <TopHeader title={t('tabs.messages')} actions={<NewMessageButton />} />;

  return (
    <View style={styles.row}>
      {isWide && (
        <View style={styles.listColumn}>
          <Page fullWidth header={header}>
            <ConversationList selectedId={selectedId} />
          </Page>
        </View>
      )}
      {children}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  row: { flex: 1, flexDirection: 'row' },
  listColumn: { width: 360, borderRightWidth: sizes.border, borderRightColor: palette.border },
}));
