/** `undetermined` means that the system can still show its permission prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';
