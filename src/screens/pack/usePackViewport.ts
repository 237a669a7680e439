import { useStageBounds } from '@/components/card/useStageBounds';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';

import type { PackViewport } from './packLayout';

export function usePackViewport(): PackViewport {
  return {
    width: useContentWidth(),
    height: useStageBounds().height,
    fontScale: useDisplay().fontScale,
  };
}
