import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/domain/settings/permission';

/** Android reports `denied` after one refusal but prompts again while `canAskAgain` is true. */
export function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
