import {configure} from '@testing-library/react-native';
import 'react-native-css-interop/dist/runtime/components';
import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';

import styles from '../../out/jest/styles.json';

injectData(styles);

// With an empty Babel cache, the first render of a screen exceeds the default timeout of 1 s.
configure({asyncUtilTimeout: 20000});
