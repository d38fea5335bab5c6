import Pdf from 'react-native-pdf';

import type {PdfViewProps} from '../../DeviceViews';
import {styles} from './styles';

export function PdfView({uri, onPageChange, onError}: PdfViewProps) {
  return (
    <Pdf
      style={styles.fill}
      source={{uri}}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange?.(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}
