/** The font files that ship with the app. */
export interface Fonts {
  /** `fileName` is a name in assets/fonts. */
  readBase64(fileName: string): Promise<string>;
}
