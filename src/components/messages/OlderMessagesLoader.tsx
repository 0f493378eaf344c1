import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLoadOlderMessagesMutation } from '../../store/api/messagesApi';
import { sizes } from '../../styles/scales';
import { QueryError } from '../common/QueryError';
import { Spinner } from '../ui/Spinner';

interface OlderMessagesLoaderProps {
  conversationId: string;
  /** Pages are loaded one after another for as long as this is true. */
  isActive: boolean;
}

/** The top of a chat that has older messages. */
export function OlderMessagesLoader({
  conversationId,
  isActive,
}: OlderMessagesLoaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const [loadOlderMessages, { isLoading, error, requestId }] = useLoadOlderMessagesMutation();
  const shouldLoad = isActive && !isLoading && error === undefined;

  useEffect(() => {
    if (shouldLoad) void loadOlderMessages(conversationId);
  }, [conversationId, loadOlderMessages, requestId, shouldLoad]);

  if (error) return <QueryError error={error} onRetry={() => loadOlderMessages(conversationId)} />;
  return (
    <View style={styles.loader}>
      {/* An off-screen spinner would still be animated in every frame. */}
      {isActive && <Spinner label={t('loading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  loader: { alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
});
