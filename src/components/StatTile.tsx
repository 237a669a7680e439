import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface, TouchableSurface } from './Surface';

/** Three tiles fit a phone at the default text size; fewer fit as the text grows. */
const MIN_TILE_WIDTH = 102;

interface StatTileProps {
  icon: IconName;
  iconColor: string;
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  value: string;
  onPress?(): void;
}

export function StatTile(props: StatTileProps): ReactElement {
  const { icon, iconColor, label, spokenLabel = label, value, onPress } = props;
  const { fontScale } = useDisplay();
  const style = [styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }];
  const accessibleName = `${spokenLabel}: ${value}`;
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <AppText variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText weight="bold">{value}</AppText>
    </>
  );
  return onPress ? (
    <TouchableSurface label={accessibleName} onPress={onPress} style={style}>
      {content}
    </TouchableSurface>
  ) : (
    <Surface accessible role="group" aria-label={accessibleName} style={style}>
      {content}
    </Surface>
  );
}

export function StatTileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexBasis: '30%', flexGrow: 1, paddingVertical: spacing.md, paddingHorizontal: 10 },
  label: { marginTop: spacing.xs },
});
