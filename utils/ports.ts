import type { Coordinates } from './distance';

/** The interfaces of the device services. The entry point injects their implementations. */

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `undetermined` means that the system would show its prompt, as it does again once a one-time grant has expired. */
type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type PositionResult =
  { kind: 'found'; coordinates: Coordinates; accuracyMeters: number } | { kind: 'services_off' } | { kind: 'timeout' };

export interface LocationService {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getPosition(): Promise<PositionResult>;
  /** Null on a platform that cannot open the system settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface SpeechService {
  hasJapaneseVoice(): Promise<boolean>;
  /** Resolves when speech ends or is stopped. Rejects if it fails. */
  speakJapanese(text: string): Promise<void>;
  stopSpeaking(): void;
}

export interface LanguageService {
  /** The device's languages as BCP 47 tags, the preferred one first. */
  listTags(): readonly string[];
  /** Calls `listener` when they may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Offers `text` as a file: the share sheet on a phone, a download in a browser. Its extension sets the type. */
  exportTextFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the user cancels the picker. */
  pickTextFile(): Promise<PickedFile | null>;
}

/** Every field is an enumeration, so an event cannot hold a name, free text or a position. */
export type AnalyticsEvent =
  | { name: 'trip_created'; origin: 'form' | 'quick_verdict' | 'duplicate' | 'paste' }
  | { name: 'leg_added'; kind: 'route' | 'own_fare' }
  | { name: 'verdict_viewed'; outcome: 'buy' | 'dont_buy' | 'close' }
  | { name: 'buy_link_opened' }
  | { name: 'plan_viewed' }
  | { name: 'card_checked' }
  | { name: 'phrase_shown_to_staff' }
  | { name: 'guide_opened' };

interface Analytics {
  track(event: AnalyticsEvent): void;
}

/** A choice changed; an item was picked up or long-pressed; a dragged item was put down. */
export type HapticKind = 'selection' | 'lift' | 'drop';

export interface Services {
  storage: KeyValueStorage;
  location: LocationService;
  speech: SpeechService;
  languages: LanguageService;
  files: FileService;
  analytics: Analytics;
  createId(): string;
  getNow(): Date;
  isOnline(): Promise<boolean>;
  /** Opens `url` outside the app: the system browser, or the dialer for `tel:`. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Resolves to '' without text, and on iOS after a refusal. A browser's refusal rejects. */
  readClipboardText(): Promise<string>;
  /** Opens the share sheet or, where there is none, copies `text`. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Calls `listener` when the app leaves the foreground or its page closes. Returns the unsubscribe function. */
  subscribeToBackground(listener: () => void): () => void;
  /** Calls `listener` when another browser tab writes `key`. Returns the unsubscribe function. */
  subscribeToExternalWrites(key: string, listener: () => void): () => void;
}
