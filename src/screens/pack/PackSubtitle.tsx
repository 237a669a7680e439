import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import type { DailyPack } from '@/domain/pack/dailyPack';
import { useLocalizer } from '@/hooks/useLocalizer';

export function PackSubtitle({ pack }: { pack: DailyPack }): ReactElement {
  const { formatDate } = useLocalizer();
  return (
    <AppText color="textMuted" align="center" maxFontScale={1.4}>
      {pack.placeLabel} · {formatDate(pack.date, 'weekdayDayMonth')}
    </AppText>
  );
}
