import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PACK_WIDTH } from '@/art/pack/foilPack';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ArtText } from '../card/ArtText';

interface PackLetteringProps {
  /** The width of the pack. */
  width: number;
  editionName?: string;
}

/** The app name and edition on the pack, positioned from the bottom edge of its parent. */
export function PackLettering({ width, editionName }: PackLetteringProps): ReactElement {
  const { t } = useLocalizer();
  const scale = width / PACK_WIDTH;
  return (
    <View style={[styles.lettering, { height: 306 * scale }]}>
      <ArtText size={70 * scale}>{t('pack.appName')}</ArtText>
      {editionName !== undefined && (
        <ArtText
          size={22 * scale}
          color="#08224F"
          style={[styles.edition, { letterSpacing: 4.5 * scale }]}
        >
          {editionName}
        </ArtText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lettering: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  edition: { textTransform: 'uppercase' },
});
