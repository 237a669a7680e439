import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { isQuietPack, type DailyPack } from '@/domain/pack/dailyPack';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecastRefresh } from '@/state/useForecast';
import { useOpenPack } from '@/state/usePack';
import { usePlace } from '@/state/usePlace';
import { TIER_STYLES } from '@/styles/cardStyles';
import { spacing } from '@/styles/tokens';

import { getSealedPackWidth, type RevealLayout } from './packLayout';
import { PackSubtitle } from './PackSubtitle';
import { SliceablePack } from './SliceablePack';
import { usePackViewport } from './usePackViewport';

function AwaitingForecastNotice(): ReactElement {
  const { t } = useLocalizer();
  const { isRefreshing, refreshForecast } = useForecastRefresh();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      text={t('pack.sealed.awaitingForecast')}
      action={{
        label: t(isRefreshing ? 'pack.sealed.fetchingForecast' : 'common.retry'),
        onPress: refreshForecast,
      }}
    />
  );
}

interface SealedPackProps {
  pack: DailyPack;
  revealLayout: RevealLayout;
  onUnwrapped(): void;
  onClose(): void;
}

export function SealedPack(props: SealedPackProps): ReactElement {
  const { pack, revealLayout, onUnwrapped, onClose } = props;
  const { t } = useLocalizer();
  const { isLargeText } = useDisplay();
  const openPack = useOpenPack();
  const isAwaitingForecast = usePlace().id === pack.placeId && pack.isAwaitingForecast;
  const isQuiet = isQuietPack(pack) && !isAwaitingForecast;
  const packWidth = getSealedPackWidth(usePackViewport(), isAwaitingForecast || isQuiet);
  const isOpened = pack.state === 'opened';
  const textStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpened ? 0 : 1) }));

  return (
    <DetailScreen
      title={t('pack.title')}
      dismissKind="close"
      onDismiss={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('pack.sealed.open')}
          disabled={isOpened}
          onPress={openPack}
        />
      }
    >
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Animated.View style={textStyle}>
          <PackSubtitle pack={pack} />
        </Animated.View>
        <SliceablePack
          pack={pack}
          width={packWidth}
          revealLayout={revealLayout}
          onCut={openPack}
          onUnwrapped={onUnwrapped}
        />
        <Animated.View style={[styles.messages, isLargeText && styles.noticeFirst, textStyle]}>
          <View style={styles.hint}>
            <AppText weight="medium" align="center" maxFontScale={1.5} style={styles.hintText}>
              {t('pack.sealed.hint')}
            </AppText>
            {!isLargeText && (
              <Icon name="arrow-forward" size={18} color={TIER_STYLES.gold.accentColor} />
            )}
          </View>
          {isAwaitingForecast && <AwaitingForecastNotice />}
          {isQuiet && <Notice tone="info" icon="moon" text={t('pack.sealed.quiet')} />}
        </Animated.View>
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  messages: { gap: spacing.lg, marginTop: spacing.md, marginBottom: 'auto' },
  noticeFirst: { flexDirection: 'column-reverse' },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hintText: { flexShrink: 1 },
});
