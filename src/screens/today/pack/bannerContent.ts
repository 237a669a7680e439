import { getFilledSlots, PACK_READY_HOUR } from '@/domain/pack/dailyPack';
import type { PackStatus } from '@/domain/pack/packStatus';
import type { Localizer } from '@/translations/localizer';

/** The banner has the pack's night colors in every theme. */
export const BANNER_COLORS = {
  activeGradient: ['#211868', '#0A4DA6'],
  idleGradient: ['#181A4A', '#1D3468'],
  title: '#FFFFFF',
  detail: '#EAF2FF',
  action: '#FCD34D',
  onAction: '#0F172A',
} as const;

interface BannerTexts {
  title: string;
  detail: string;
  /** Present while the user has something left to do. */
  action?: string;
}

export function describePackStatus(
  status: PackStatus,
  { t, formatHourOfDay }: Localizer,
): BannerTexts {
  function describeTask(name: 'ready' | 'unrevealed', count: number): BannerTexts {
    return {
      title: t(`today.pack.${name}.title`),
      detail: t(`today.pack.${name}.detail`, { count }),
      action: t(`today.pack.${name}.action`),
    };
  }

  if (status.kind === 'ready') return describeTask('ready', getFilledSlots(status.pack).length);
  const unrevealedCount = status.pack?.awards.filter(({ isRevealed }) => !isRevealed).length;
  if (unrevealedCount) return describeTask('unrevealed', unrevealedCount);

  const values = { time: formatHourOfDay(PACK_READY_HOUR) };
  return {
    title: t(`today.pack.${status.kind}.title`, values),
    detail: t(`today.pack.${status.kind}.detail`, values),
  };
}
