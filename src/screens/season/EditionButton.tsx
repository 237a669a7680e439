import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import type { Edition } from '@/domain/season/edition';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatEditionName } from '@/translations/editionName';

import { formatEditionYears } from './editionText';

interface EditionButtonProps {
  editions: Edition[];
  selectedEdition: Edition;
  onSelect(edition: Edition): void;
}

/** Opens the list of editions. */
export function EditionButton(props: EditionButtonProps): ReactElement {
  const { editions, selectedEdition, onSelect } = props;
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="library-outline"
        label={t('season.edition.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('season.edition.sheetTitle')}
          options={editions.map((edition) => ({
            value: edition,
            label: formatEditionName(t, edition.number),
            detail: formatEditionYears(edition),
          }))}
          selectedValue={selectedEdition}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
