import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/place/searchPlaces';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { fontFamilies, MIN_TOUCH_TARGET, radii, spacing, textVariants } from '@/styles/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_INPUT_FONT_SCALE = 1.5;

interface SearchBarProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBar({ label, ...inputProps }: SearchBarProps): ReactElement {
  const { t } = useLocalizer();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize =
    textVariants.body.fontSize * Math.min(useDisplay().fontScale, MAX_INPUT_FONT_SCALE);
  return (
    <View style={[styles.bar, isFocused && styles.focused]}>
      <Icon name="search" color={isFocused ? colors.primary : colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        allowFontScaling={false}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontSize }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color={colors.textMuted} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1.5,
      borderColor: colors.divider,
      backgroundColor: colors.cardTinted,
    },
    focused: { borderColor: colors.primary },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      color: colors.text,
      fontFamily: fontFamilies.regular,
      // The border of the bar is the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    clearButton: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
