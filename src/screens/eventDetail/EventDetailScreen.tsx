import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton } from '@/components/Skeleton';
import { GroundBackdrop } from '@/components/sky/GroundBackdrop';
import { isSupportedDate } from '@/domain/skyView/eventCache';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { useSkyEvent } from '@/state/useSkyEvents';
import { radii } from '@/styles/tokens';

import { EventDetails } from './EventDetails';

type EventDetailProps = ScreenProps<'EventDetail'>;

function LoadingEvent({ navigation }: EventDetailProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <DetailScreen title={t('sky.detail.title')} onDismiss={navigation.goBack}>
      <ScreenScrollView>
        <View accessible role="progressbar" aria-label={t('sky.loading')}>
          <Skeleton height={220} borderRadius={radii.featured} />
        </View>
        <Skeleton width="60%" height={28} />
        <Skeleton width="80%" height={16} />
        <Skeleton height={72} />
      </ScreenScrollView>
    </DetailScreen>
  );
}

function EventNotFound({ navigation }: EventDetailProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <DetailScreen title={t('sky.detail.title')} onDismiss={navigation.goBack}>
      <ScreenScrollView>
        <EmptyState
          expression="curious"
          badgeIcon="telescope"
          tone="info"
          title={t('sky.detail.notFoundTitle')}
          message={t('sky.detail.notFoundMessage')}
        >
          <Button
            label={t('sky.detail.openSky')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Sky' })}
          />
        </EmptyState>
      </ScreenScrollView>
    </DetailScreen>
  );
}

function EventLoader(props: EventDetailProps): ReactElement {
  const { eventId, date } = props.route.params;
  const event = useSkyEvent(eventId, date);
  if (event === 'loading') return <LoadingEvent {...props} />;
  if (event === 'notFound') return <EventNotFound {...props} />;
  return <EventDetails event={event} onBack={props.navigation.goBack} />;
}

export function EventDetailScreen(props: EventDetailProps): ReactElement {
  const { eventId, date } = props.route.params;
  return (
    <GroundBackdrop>
      {isSupportedDate(date) ? (
        // A notification can replace the parameters of the open screen.
        <EventLoader key={`${date}/${eventId}`} {...props} />
      ) : (
        <EventNotFound {...props} />
      )}
    </GroundBackdrop>
  );
}
