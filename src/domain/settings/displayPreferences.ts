/** The system's accessibility settings. */
export interface DisplayPreferences {
  /** 1 is the default text size. */
  fontScale: number;
  isStrongContrast: boolean;
  isReducedMotion: boolean;
}
