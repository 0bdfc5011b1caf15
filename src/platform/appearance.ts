export interface Appearance {
  /** Applies to what the system draws for the app, such as date dialogs and the keyboard. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
