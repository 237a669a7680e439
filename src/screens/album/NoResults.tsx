import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GOLD_MIN_SIGHTINGS, SILVER_MIN_SIGHTINGS } from '@/domain/album/tier';
import { useLocalizer } from '@/hooks/useLocalizer';

import type { AlbumQuery } from './useAlbumSections';

function getCause({ searchText, filter }: AlbumQuery): 'search' | 'tier' | 'filter' {
  if (searchText !== null) return 'search';
  return filter.tier === null ? 'filter' : 'tier';
}

interface NoResultsProps {
  query: AlbumQuery;
  onReset(): void;
}

export function NoResults({ query, onReset }: NoResultsProps): ReactElement {
  const { t } = useLocalizer();
  const cause = getCause(query);
  return (
    <EmptyState
      expression="curious"
      tone="info"
      badgeIcon={cause === 'search' ? 'search' : 'funnel'}
      title={t('album.noResults.title')}
      message={t(`album.noResults.${cause}`, {
        silverCount: SILVER_MIN_SIGHTINGS,
        goldCount: GOLD_MIN_SIGHTINGS,
      })}
    >
      <Button
        variant="secondary"
        icon="albums"
        label={t('album.noResults.showAll')}
        onPress={onReset}
      />
    </EmptyState>
  );
}
