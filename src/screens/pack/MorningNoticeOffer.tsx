import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { layoutStyles } from '@/components/layoutStyles';
import { NotificationsDeniedSheet } from '@/components/NotificationsDeniedSheet';
import { PackThumbnail } from '@/components/pack/PackThumbnail';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Surface } from '@/components/Surface';
import { MORNING_NOTICE_HOUR } from '@/domain/reminders/reminder';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNotificationPermissionRequest } from '@/state/usePermissions';
import { useOpenSystemSettings, useUpdateSettings } from '@/state/useSettings';
import { spacing } from '@/styles/tokens';

function NotificationPreview(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Surface aria-hidden style={styles.preview}>
      <PackThumbnail width={36} />
      <View style={layoutStyles.fill}>
        <AppText weight="bold" maxFontScale={1.3}>
          {t('reminders.morningTitle')}
        </AppText>
        <AppText variant="detail" color="textSecondary" maxFontScale={1.3}>
          {t('reminders.morningBody')}
        </AppText>
      </View>
    </Surface>
  );
}

/** The one-time offer of the morning notice. Closing it counts as declining. */
export function MorningNoticeOffer({ onAnswered }: { onAnswered(): void }): ReactElement {
  const { t, formatHourOfDay } = useLocalizer();
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();
  const { requestPermission, isDenied, dismissDenial } = useNotificationPermissionRequest();
  useAnnouncement(t('pack.offer.question'));

  async function acceptOffer(): Promise<void> {
    const isGranted = await requestPermission();
    void updateSettings({ morningNoticeOffered: true, morningNotice: isGranted });
    // After a denial the offer stays, so it can be accepted on return from the system settings.
    if (isGranted) onAnswered();
  }

  function declineOffer(): void {
    void updateSettings({ morningNoticeOffered: true });
    onAnswered();
  }

  const footer = (
    <>
      <Button label={t('pack.offer.accept')} onPress={acceptOffer} />
      <Button variant="secondary" label={t('pack.offer.decline')} onPress={declineOffer} />
    </>
  );
  return (
    <DetailScreen
      title={t('reminders.channels.morningPack')}
      dismissKind="close"
      onDismiss={declineOffer}
      footer={footer}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          expression="excited"
          badgeIcon="notifications"
          tone="info"
          title={t('pack.offer.question')}
          message={t('pack.offer.message', { time: formatHourOfDay(MORNING_NOTICE_HOUR) })}
        >
          <NotificationPreview />
        </EmptyState>
      </ScreenScrollView>
      {isDenied && (
        <NotificationsDeniedSheet
          onOpenSystemSettings={openSystemSettings}
          onClose={dismissDenial}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
