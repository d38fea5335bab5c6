import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import {Dimensions} from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';

import styles from '../../out/jest/styles.json';

injectData(styles);

// React Native's mock is 750 points wide with a fontScale of 2, which selects the large-text layouts.
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

// With an empty Babel cache, the first render of a screen exceeds the default timeout of 1 s.
configure({asyncUtilTimeout: 20000});

// The library's own hook yields first, so a timer could update the screen outside `act`.
afterEach(cleanupAsync);
