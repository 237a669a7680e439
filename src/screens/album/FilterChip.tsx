import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { filterCards, type AlbumFilter } from '@/domain/album/albumFilter';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards } from '@/state/useAlbum';

import { Chip } from './Chip';
import { listFilterOptions, type Criterion } from './filterOptions';

interface FilterChipProps {
  criterion: Criterion;
  filter: AlbumFilter;
  onChange(filter: AlbumFilter): void;
}

/** The chip of one criterion, and its sheet with the number of cards that each option would show. */
export function FilterChip({ criterion, filter, onChange }: FilterChipProps): ReactElement {
  const { t } = useLocalizer();
  const ownedCards = useOwnedCards();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`album.filters.${criterion}.name`);
  const options = listFilterOptions(t, criterion);
  const selectedOption = options.find(({ value }) => value === filter[criterion]) ?? options[0];
  const isActive = selectedOption.value !== null;

  function buildFilter(value: AlbumFilter[Criterion]): AlbumFilter {
    return { ...filter, [criterion]: value };
  }

  return (
    <>
      <Chip
        label={t('album.filters.chip', { name, value: selectedOption.label })}
        text={isActive ? selectedOption.label : name}
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={options.map((option) => ({
            ...option,
            detail: t('album.cardCount', {
              count: filterCards(buildFilter(option.value), ownedCards).length,
            }),
          }))}
          selectedValue={selectedOption.value}
          onSelect={(value) => onChange(buildFilter(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
