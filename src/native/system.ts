export type Unsubscribe = () => void;

export type AppPresence = 'foreground' | 'background';

export interface Lifecycle {
  /** Fires when the user leaves the app and when they return, not at launch. */
  onChange(listener: (presence: AppPresence) => void): Unsubscribe;
}

/** Links that open the app, such as the widget's. */
export interface IncomingLinks {
  /** The link that launched the app, if one did. */
  initial(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export type Haptic = 'tick' | 'press' | 'success';

export interface System {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Rejects when no app takes the link. */
  openLink(url: string): Promise<void>;
  /** Searches the phone's maps app for an address, given as plain text. */
  openMap(address: string): Promise<void>;
  copy(text: string): Promise<void>;
  share(fileUri: string, mimeType: 'image/jpeg' | 'application/zip'): Promise<void>;
  haptic(kind: Haptic): void;
  hideSplash(): void;
}
