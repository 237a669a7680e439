import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { drawPrivacyIllustration } from '@/art/onboarding/privacyIllustration';
import { AppText } from '@/components/AppText';
import { DetailScreen } from '@/components/DetailScreen';
import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

const TOPICS = [
  { id: 'account', icon: 'person' },
  { id: 'location', icon: 'navigate' },
  { id: 'search', icon: 'search' },
  { id: 'album', icon: 'albums' },
  { id: 'reminders', icon: 'notifications' },
  { id: 'sharing', icon: 'share-social' },
] as const;

const ILLUSTRATION_SIZE = 180;

/** Two decimals of a degree of latitude. */
const ROUNDING_DISTANCE_KM = 1.1;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const illustration = useMemo(() => drawPrivacyIllustration(), []);
  const distance = formatQuantity(ROUNDING_DISTANCE_KM, 'km', 1);
  return (
    <DetailScreen title={t('settings.privacy.title')} onDismiss={navigation.goBack}>
      <ScreenScrollView>
        <DrawingView
          drawing={illustration}
          width={ILLUSTRATION_SIZE}
          height={ILLUSTRATION_SIZE}
          style={styles.illustration}
        />
        <AppText role="heading" variant="headline" align="center">
          {t('settings.privacy.summary')}
        </AppText>
        <ListGroup>
          {TOPICS.map(({ id, icon }) => (
            <InfoRow
              key={id}
              icon={icon}
              title={t(`settings.privacy.${id}.title`)}
              detail={t(`settings.privacy.${id}.detail`, { distance })}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', flexShrink: 0 },
});
