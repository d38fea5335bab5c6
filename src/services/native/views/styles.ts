import {StyleSheet} from 'react-native';

// NativeWind applies `className` to core components only, so the libraries' views take styles.
export const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
  // `display: 'none'` could unmount the native view.
  invisible: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
