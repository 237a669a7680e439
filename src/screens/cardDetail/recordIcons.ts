import type { IconName } from '@/components/Icon';
import type { Unit } from '@/domain/locale/units';
import { metricColors } from '@/styles/tokens';

interface RecordIcon {
  name: IconName;
  color: string;
}

const ICONS_BY_UNITS: (RecordIcon & { units: Unit[] })[] = [
  { units: ['celsius', 'celsiusDelta'], name: 'thermometer', color: metricColors.temperature },
  { units: ['kmh'], name: 'speedometer', color: metricColors.wind },
  { units: ['mm'], name: 'water', color: metricColors.precipitation },
  { units: ['cm', 'm', 'km'], name: 'resize', color: metricColors.wind },
  { units: ['percent'], name: 'pie-chart', color: metricColors.humidity },
  { units: ['degrees'], name: 'telescope', color: metricColors.sun },
  { units: ['hours', 'minutes', 'seconds', 'hourOfDay'], name: 'time', color: metricColors.night },
];

const DEFAULT_ICON: RecordIcon = { name: 'star', color: metricColors.sun };

export function getRecordIcon(unit: Unit): RecordIcon {
  return ICONS_BY_UNITS.find(({ units }) => units.includes(unit)) ?? DEFAULT_ICON;
}
