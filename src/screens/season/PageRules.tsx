import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import type { SeasonPage } from '@/domain/season/seasonPage';
import { useLocalizer } from '@/hooks/useLocalizer';

/** The legend below a page's cards. */
export function PageRules({ page }: { page: SeasonPage }): ReactElement {
  const { t, formatDate } = useLocalizer();
  return (
    <ListGroup title={t('season.rules.title')}>
      <InfoRow
        icon="checkmark-sharp"
        tone="success"
        title={t('season.rules.counted.title')}
        detail={t('season.rules.counted.detail', {
          startDate: formatDate(page.startDate, 'dayMonthYear'),
          endDate: formatDate(page.endDate, 'dayMonthYear'),
        })}
      />
      <InfoRow
        icon="albums"
        title={t('season.rules.faded.title')}
        detail={t('season.rules.faded.detail')}
      />
      <InfoRow
        icon="star"
        tone="warning"
        title={t('season.rules.bonus.title')}
        detail={t('season.rules.bonus.detail')}
      />
    </ListGroup>
  );
}
