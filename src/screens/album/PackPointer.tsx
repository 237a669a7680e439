import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PACK_HEIGHT, PACK_WIDTH } from '@/art/pack/foilPack';
import { AppText } from '@/components/AppText';
import { StaggeredMount } from '@/components/cardGrid/StaggeredMount';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { PackThumbnail } from '@/components/pack/PackThumbnail';
import { TouchableSurface } from '@/components/Surface';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { usePackStatus } from '@/state/usePack';
import { spacing } from '@/styles/tokens';

const THUMBNAIL_WIDTH = 44;

/** Leads from an empty album to the pack. */
export function PackPointer(): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const navigation = useNavigation();
  const title = t('album.packPointer.title');
  const message = t(`album.packPointer.${usePackStatus().kind === 'ready' ? 'ready' : 'later'}`);
  return (
    <TouchableSurface
      isTinted
      label={`${title}. ${message}`}
      onPress={() => navigation.navigate('Pack')}
      style={styles.surface}
    >
      {!isLargeText && (
        <View style={styles.thumbnail}>
          <StaggeredMount>
            <PackThumbnail width={THUMBNAIL_WIDTH} />
          </StaggeredMount>
        </View>
      )}
      <View style={layoutStyles.fill}>
        <AppText weight="bold" maxFontScale={1.6}>
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted" maxFontScale={1.6}>
          {message}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.primary} />
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: spacing.xs,
    paddingVertical: spacing.md,
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: PACK_WIDTH / PACK_HEIGHT,
    transform: [{ rotate: '-6deg' }],
  },
});
