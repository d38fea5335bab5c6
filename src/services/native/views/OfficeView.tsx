import {WebView} from 'react-native-webview';

import type {OfficeViewProps} from '../../DeviceViews';

// Any other origin opens outside the app. iOS loads a workbook's sheets from Quick Look URLs.
const ALLOWED_ORIGINS = ['file://*', 'x-apple-ql-*'];

export function OfficeView({uri, onError}: OfficeViewProps) {
  return (
    <WebView
      source={{uri}}
      originWhitelist={ALLOWED_ORIGINS}
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
