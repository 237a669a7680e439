import type { SharedImage } from '@/services/shareService';

import { useRuntime } from './RuntimeContext';

export function useAppLinkUrl(): string {
  return useRuntime().services.appLinkUrl;
}

/** Returns a function that shares an image together with the app link. It rejects on a failure. */
export function useShareImage(): (image: Omit<SharedImage, 'linkUrl'>) => Promise<void> {
  const { shareService, appLinkUrl } = useRuntime().services;
  return (image) => shareService.shareImage({ ...image, linkUrl: appLinkUrl });
}
