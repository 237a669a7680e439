export interface SharedImage {
  pngBase64: string;
  /** The receiving app can display this name. */
  fileName: string;
  linkUrl: string;
}

export interface ShareService {
  /** Opens the share sheet. Resolves when it closes, also after a cancel; rejects on a failure. */
  shareImage(image: SharedImage): Promise<void>;
}
