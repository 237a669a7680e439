import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { DetailScreen } from '@/components/DetailScreen';
import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import { PrivacyIllustration } from '@/components/PrivacyIllustration';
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
  const distance = formatQuantity(ROUNDING_DISTANCE_KM, 'km', 1);
  return (
    <DetailScreen title={t('settings.privacy.title')} onDismiss={navigation.goBack}>
      <ScreenScrollView>
        <PrivacyIllustration size={ILLUSTRATION_SIZE} />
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
