import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TabList } from '@/components/TabList';
import { Touchable } from '@/components/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { MAX_CONTENT_WIDTH } from '@/styles/tokens';

import type { TabParamList } from './routes';

export type TabName = keyof TabParamList;

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Today: 'partly-sunny',
  Sky: 'telescope',
  Album: 'albums',
  Season: 'book',
  Settings: 'settings',
} as const;

interface TabBarProps {
  tabNames: TabName[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function TabBar({ tabNames, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabList style={styles.tabs}>
        {tabNames.map((name, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'primary' : 'textMuted';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(index)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={24}
                color={colors[color]}
              />
              <AppText
                variant="caption"
                size={11}
                maxFontScale={1.25}
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
    tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
    tab: {
      flex: 1,
      height: TAB_BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
  }),
);
