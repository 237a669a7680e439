import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import type { Place } from '@/domain/place/place';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';

interface PlaceResultsProps {
  places: Place[];
  onSelect(place: Place): void;
}

export function PlaceResults({ places, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useLocalizer();
  useAnnouncement(t('place.resultCount', { count: places.length }));

  if (places.length === 0) {
    return (
      <EmptyState
        expression="curious"
        badgeIcon="map"
        title={t('place.noResults.title')}
        message={t('place.noResults.message')}
      />
    );
  }
  return (
    <ListGroup>
      {places.map((place) => (
        <LinkRow
          key={place.id + place.label}
          icon="location"
          title={place.label}
          detail={place.regionLabel}
          onPress={() => onSelect(place)}
        />
      ))}
    </ListGroup>
  );
}
