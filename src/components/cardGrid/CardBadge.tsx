import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { radii } from '@/styles/tokens';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import type { CardMark } from './gridTypes';

/** A badge lies on card art, so its colors do not follow the theme. Each pair exceeds 7:1. */
const FOREGROUND_COLOR = '#0B1020';

const MARK_STYLES: Record<CardMark, { icon?: IconName; backgroundColor: string }> = {
  new: { backgroundColor: '#FCD34D' },
  counted: { icon: 'checkmark-sharp', backgroundColor: '#6EE7B7' },
  findAgain: { icon: 'refresh', backgroundColor: '#BAE6FD' },
  notCounted: { icon: 'albums', backgroundColor: '#FFFFFF' },
};

/** Sits in the top right corner of a cell, whose accessible name includes the mark. */
export function CardBadge({ mark }: { mark: CardMark }): ReactElement {
  const { t } = useLocalizer();
  const { icon, backgroundColor } = MARK_STYLES[mark];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={FOREGROUND_COLOR} />}
      {mark !== 'counted' && (
        <AppText variant="caption" size={11} weight="bold" maxFontScale={1.2} style={styles.text}>
          {t(`album.badges.${mark}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.round,
    boxShadow: '0 1px 3px rgba(2, 6, 23, 0.35)',
  },
  text: { marginHorizontal: 3, color: FOREGROUND_COLOR },
});
