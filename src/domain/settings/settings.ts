export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** The selectable reminder lead times in minutes, ascending. */
export const REMINDER_LEADS_MIN = [60, 180, 1440] as const;

export interface Settings {
  onboarded: boolean;
  kidsMode: boolean;
  appearance: Appearance;
  /** Enables strong contrast even if the system setting is off. */
  strongContrast: boolean;
  reminderLeadMin: number;
  morningNotice: boolean;
  /** Whether the one-time offer of the morning notice has been answered. */
  morningNoticeOffered: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  kidsMode: false,
  appearance: 'system',
  strongContrast: false,
  reminderLeadMin: 180,
  morningNotice: false,
  morningNoticeOffered: false,
};
