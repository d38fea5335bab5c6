import type {ComponentType, Ref} from 'react';

export type DatePickerProps = {
  /** A local calendar date as `yyyy-MM-dd`; null starts at today. */
  value: string | null;
  /** The interface language, such as `zh`. Android's dialog uses the system language instead. */
  languageCode: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  /** Called when the user cancels a `dialog` picker. */
  onDismiss: () => void;
};

export type PdfViewProps = {
  /** A URI from `FileService.getUri`. Keep it constant: Android can crash on a change mid-render. */
  uri: string;
  /** Called after loading and on each page change. `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
};

export type VideoViewHandle = {seek(positionSeconds: number): void};

export type VideoViewProps = {
  ref?: Ref<VideoViewHandle>;
  /** A URI from `FileService.getUri`, or a server URL that is streamed with `headers`. */
  uri: string;
  headers?: Record<string, string>;
  isPaused: boolean;
  onLoad?: (durationSeconds: number) => void;
  onProgress?: (positionSeconds: number) => void;
  onEnd?: () => void;
  onError: () => void;
};

export type MusicPlayerProps = {uri: string; isPaused: boolean};

export type OfficeViewProps = {uri: string; onError: () => void};

export type CameraViewProps = {
  isTorchOn: boolean;
  /** A code that stays in view is reported again every 2 s. */
  onScan: (code: string) => void;
  onError: () => void;
};

/** Native views. The PDF, video, Office and camera views fill their parent (`flex: 1`). */
export type DeviceViews = {
  /**
   * `inline` (iOS): `DatePicker` draws a calendar; put it in a sheet with a Done button, because
   * `onChange` also fires when the year changes. `dialog` (Android): mounting it opens the system
   * dialog; unmount it in `onChange` and `onDismiss`.
   */
  datePickerPresentation: 'inline' | 'dialog';
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Has no controls of its own. */
  VideoView: ComponentType<VideoViewProps>;
  /** Loops an audio file and draws nothing. */
  MusicPlayer: ComponentType<MusicPlayerProps>;
  /** Null on Android, where `ShareService.openInSystemViewer` opens Office files. */
  OfficeView: ComponentType<OfficeViewProps> | null;
  /** Mount it only while the camera permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
};
