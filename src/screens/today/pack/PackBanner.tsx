import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { ProgressDots } from '@/components/ProgressDots';
import { Touchable } from '@/components/Touchable';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePackStatus } from '@/state/usePack';
import { radii, spacing } from '@/styles/tokens';

import { BANNER_COLORS, describePackStatus } from './bannerContent';
import { PackPicture } from './PackPicture';

/** Shows the status of today's pack and opens the pack screen, which handles every status. */
export function PackBanner(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useDisplay();
  const status = usePackStatus();
  const { title, detail, action } = describePackStatus(status, useLocalizer());

  return (
    <Touchable
      label={`${title}. ${detail}`}
      pressedScale={0.98}
      onPress={() => navigation.navigate('Pack')}
    >
      <LinearGradient
        colors={action ? BANNER_COLORS.activeGradient : BANNER_COLORS.idleGradient}
        start={{ x: 0, y: 0.3 }}
        end={{ x: 1, y: 0.7 }}
        style={[styles.banner, isLargeText ? styles.column : styles.row]}
      >
        <PackPicture status={status} />
        <View style={!isLargeText && layoutStyles.fill}>
          <AppText weight="bold" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="detail" size={13} style={styles.detail}>
            {detail}
          </AppText>
        </View>
        {action ? (
          <View style={styles.action}>
            <AppText variant="detail" weight="bold" align="center" style={styles.actionText}>
              {action}
            </AppText>
          </View>
        ) : (
          <View style={isLargeText && styles.corner}>
            {status.kind === 'preparing' ? (
              <ProgressDots color={BANNER_COLORS.detail} />
            ) : (
              <Icon name="chevron-forward" color={BANNER_COLORS.detail} />
            )}
          </View>
        )}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  column: { padding: spacing.lg },
  corner: { position: 'absolute', top: 40, right: spacing.lg },
  title: { color: BANNER_COLORS.title },
  detail: { marginTop: 1, color: BANNER_COLORS.detail },
  action: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: BANNER_COLORS.action,
  },
  actionText: { color: BANNER_COLORS.onAction },
});
