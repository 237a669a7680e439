import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { Surface } from '@/components/Surface';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSaveFailure } from '@/state/useStorageStatus';
import { spacing } from '@/styles/tokens';

/** Overlays the current screen after a failed write. */
export function SaveFailureBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const failure = useSaveFailure();
  const message = t('recovery.saveFailed');
  useAnnouncement(failure && message);

  if (!failure) return null;
  return (
    <View
      role="alert"
      style={[layoutStyles.column, styles.overlay, { top: insets.top + spacing.sm }]}
    >
      <Surface style={styles.banner}>
        <View style={layoutStyles.fill}>
          <Notice
            tone="danger"
            icon="alert-circle"
            text={message}
            action={{ label: t('recovery.saveAgain'), onPress: failure.retrySave }}
          />
        </View>
        <IconButton icon="close" label={t('recovery.dismiss')} onPress={failure.dismissFailure} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    boxShadow: '0 8px 24px rgba(2, 6, 23, 0.3)',
  },
});
