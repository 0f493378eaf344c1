import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { QrCode } from '../../components/roster/QrCode';
import { Text } from '../../components/ui/Text';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useServerUrl } from '../../hooks/useServerUrl';
import type { ScreenProps } from '../../navigation/types';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { sizes, spacing } from '../../styles/scales';
import { formatFacts } from '../../utils/formatFacts';

/** The QR code's maximum size, as fractions of the window's width and height. */
const QR_CODE_RATIOS = {
  portrait: { width: 0.85, height: 0.45 },
  landscape: { width: 0.38, height: 0.7 },
};

/** Made for a projector, so it shows counts and no names. */
export function JoinQrCodeScreen({ route }: ScreenProps<'JoinQrCode'>): ReactElement {
  const { forumId } = route.params;
  const { t } = useTranslation(['roster', 'forums']);
  const serverUrl = useServerUrl();
  const query = useGetForumQuery(forumId);
  const isCompact = useBreakpoint() === 'compact';
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const ratios = QR_CODE_RATIOS[isLandscape ? 'landscape' : 'portrait'];
  const qrCodeSize = Math.min(width * ratios.width, height * ratios.height);

  return (
    <Screen
      scrollable
      fullWidth
      title={t('qrCode.title')}
      parent={{ name: 'Forum', params: { forumId } }}
    >
      <QueryContent query={query}>
        {({ name, joinCode, memberCount, requestCount }) => (
          <View style={[styles.content, isLandscape && styles.landscapeContent]}>
            <QrCode
              value={`${serverUrl}/app/join/${joinCode}`}
              label={t('qrCode.label', { forumName: name })}
              size={qrCodeSize}
            />
            <View style={[styles.texts, isLandscape ? styles.besideQrCode : styles.belowQrCode]}>
              <Text variant={isCompact ? 'title' : 'display'} align="center" numberOfLines={3}>
                {name}
              </Text>
              <Text variant={isCompact ? 'body' : 'heading'} tone="muted" align="center">
                {t('qrCode.alternative', { address: serverUrl })}
              </Text>
              <Text
                selectable
                variant="codeLarge"
                align="center"
                style={!isCompact && styles.projectedCode}
              >
                {joinCode}
              </Text>
              <Text tone="muted" align="center">
                {formatFacts(
                  t('forums:memberCount', { count: memberCount }),
                  requestCount > 0 ? t('forums:home.requestCount', { count: requestCount }) : null,
                )}
              </Text>
            </View>
          </View>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  landscapeContent: { flexDirection: 'row', gap: spacing.xxl },
  texts: { gap: spacing.md },
  belowQrCode: { alignSelf: 'stretch' },
  besideQrCode: { flex: 1, maxWidth: sizes.column },
  projectedCode: { fontSize: 64, lineHeight: 72, letterSpacing: 12 },
});
