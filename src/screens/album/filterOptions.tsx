import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEME_ICONS } from '@/components/card/themeIcons';
import { Icon, type IconName } from '@/components/Icon';
import type { Option } from '@/components/OptionSheet';
import type { AlbumFilter } from '@/domain/album/albumFilter';
import { TIERS, type Tier } from '@/domain/album/tier';
import { RARITIES, THEMES } from '@/domain/cards/cardTemplate';
import { useTheme } from '@/hooks/useTheme';
import { TIER_STYLES } from '@/styles/cardStyles';
import type { Translate } from '@/translations/translate';

import { RarityDiamonds } from './RarityDiamonds';

export type Criterion = keyof AlbumFilter;

type FilterOption = Omit<Option<AlbumFilter[Criterion]>, 'detail'>;

const SYMBOL_WIDTH = 22;

function IconSymbol({ name }: { name: IconName }): ReactElement {
  return <Icon name={name} size={SYMBOL_WIDTH} color={useTheme().colors.primaryGraphic} />;
}

function TierSymbol({ tier }: { tier: Tier }): ReactElement {
  const { frameColors } = TIER_STYLES[tier];
  return (
    <LinearGradient
      colors={frameColors}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.tier, { borderColor: frameColors[1] }]}
    />
  );
}

const OPTION_BUILDERS: Record<Criterion, (t: Translate) => FilterOption[]> = {
  theme: (t) =>
    THEMES.map((theme) => ({
      value: theme,
      label: t(`card.themes.${theme}`),
      symbol: <IconSymbol name={THEME_ICONS[theme]} />,
    })),
  rarity: (t) =>
    RARITIES.map((rarity) => ({
      value: rarity,
      label: t(`card.rarities.${rarity}`),
      symbol: (
        <View style={styles.rarity}>
          <RarityDiamonds rarity={rarity} />
        </View>
      ),
    })),
  tier: (t) =>
    TIERS.map((tier) => ({
      value: tier,
      label: t(`card.tiers.${tier}`),
      symbol: <TierSymbol tier={tier} />,
    })),
};

/** The first option clears `criterion`. */
export function listFilterOptions(t: Translate, criterion: Criterion): FilterOption[] {
  return [
    {
      value: null,
      label: t(`album.filters.${criterion}.any`),
      symbol: (
        <View style={criterion === 'rarity' && styles.rarity}>
          <IconSymbol name="albums" />
        </View>
      ),
    },
    ...OPTION_BUILDERS[criterion](t),
  ];
}

const styles = StyleSheet.create({
  // The width of five diamonds, which aligns the labels.
  rarity: { width: 80, alignItems: 'flex-start' },
  tier: { width: SYMBOL_WIDTH, height: 30, borderRadius: 4, borderWidth: 1 },
});
