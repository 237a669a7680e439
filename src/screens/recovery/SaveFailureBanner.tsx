import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layoutStyles';
import { Surface } from '@/components/Surface';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useSaveFailure } from '@/state/useStorageStatus';
import { spacing } from '@/styles/tokens';

/** Overlays the current screen after a failed write. */
export function SaveFailureBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { colors } = useTheme();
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
      <Surface style={[styles.banner, { borderColor: colors.danger }]}>
        <View style={styles.row}>
          <Icon name="alert-circle" size={28} color={colors.danger} />
          <AppText variant="detail" weight="medium" maxFontScale={1.5} style={layoutStyles.fill}>
            {message}
          </AppText>
        </View>
        <View style={styles.row}>
          <Button
            label={t('recovery.saveAgain')}
            onPress={failure.retrySave}
            style={layoutStyles.fill}
          />
          <IconButton icon="close" label={t('recovery.dismiss')} onPress={failure.dismissFailure} />
        </View>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  banner: { gap: spacing.md, padding: spacing.md, boxShadow: '0 8px 24px rgba(2, 6, 23, 0.3)' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
