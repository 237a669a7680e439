import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { GridSection } from '@/components/cardGrid/gridTypes';
import { ProgressBar } from '@/components/cardGrid/ProgressBar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet, useCloseSheet } from '@/components/Sheet';
import { TouchableSurface } from '@/components/Surface';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

/** At the default font size: the longest word of a theme, plus padding. */
const MIN_TILE_WIDTH = 132;

type JumpToSection = (sectionKey: string) => void;

function ThemeTile({
  section,
  onJump,
}: {
  section: GridSection;
  onJump: JumpToSection;
}): ReactElement {
  const { icon, title, progress } = section.heading;
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { fontScale } = useDisplay();
  const closeSheet = useCloseSheet();

  function jumpToTheme(): void {
    onJump(section.key);
    closeSheet();
  }

  return (
    <TouchableSurface
      label={t('album.sectionProgress', { title, ...progress })}
      onPress={jumpToTheme}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.summary}>
        <Icon name={icon} size={22} color={colors.primaryGraphic} />
        <AppText variant="caption" weight="medium" color="textMuted">
          {progress.foundCount}/{progress.totalCount}
        </AppText>
      </View>
      <AppText variant="detail" weight="bold" style={styles.title}>
        {title}
      </AppText>
      <ProgressBar progress={progress} width="100%" />
    </TouchableSurface>
  );
}

interface ThemeJumpButtonProps {
  sections: GridSection[];
  onJump: JumpToSection;
}

/** Opens the album's table of contents. */
export function ThemeJumpButton({ sections, onJump }: ThemeJumpButtonProps): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="list" label={t('album.jump')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('album.jump')} onClose={() => setIsOpen(false)}>
          <View style={styles.tiles}>
            {sections.map((section) => (
              <ThemeTile key={section.key} section={section} onJump={onJump} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexGrow: 1, marginBottom: 2 },
});
