import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

/** With large text, the icon and `accessory` share a line above the full-width text. */
function RowContent(props: RowContentProps & { accessory: ReactNode }): ReactElement {
  const { icon, tone = 'info', title, detail, accessory } = props;
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const { foreground, background } = TONE_COLORS[tone];
  const texts = (
    <View style={!isLargeText && styles.texts}>
      <AppText weight="medium" maxFontScale={1.75}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="textMuted" maxFontScale={1.75}>
          {detail}
        </AppText>
      )}
    </View>
  );
  return (
    <View style={styles.content}>
      <View style={[styles.row, !accessory && styles.topAligned]}>
        <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={colors[foreground]} />
        </View>
        {!isLargeText && texts}
        {accessory}
      </View>
      {isLargeText && texts}
    </View>
  );
}

export function InfoRow(content: RowContentProps): ReactElement {
  return <RowContent {...content} accessory={null} />;
}

interface LinkRowProps extends RowContentProps {
  /** Whether the row leaves the app. */
  isExternal?: boolean;
  onPress(): void;
}

export function LinkRow({ isExternal, onPress, ...content }: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  const label = content.detail ? `${content.title}, ${content.detail}` : content.title;
  const accessoryIcon = isExternal ? 'open-outline' : 'chevron-forward';
  return (
    <Touchable label={label} pressedScale={0.98} onPress={onPress}>
      <RowContent
        {...content}
        accessory={<Icon name={accessoryIcon} size={18} color={colors.textMuted} />}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    // The whole row is the touch target; screen readers and keyboards use the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...content}
        accessory={
          <Switch
            // The native `Switch` ignores `aria-label`.
            accessibilityLabel={content.title}
            accessibilityHint={content.detail}
            value={isOn}
            disabled={isDisabled}
            onValueChange={onChange}
            thumbColor="#FFFFFF"
            trackColor={{ false: colors.silhouette, true: colors.primaryGraphic }}
            ios_backgroundColor={colors.silhouette}
          />
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
