import {Component, createElement} from 'react';
import {StatusBar, TextInput, type StatusBarProps} from 'react-native';

import {getFocusedField} from './keyboard';

/** Renders its props as attributes, from which device.css styles the system bars. */
class StatusBarMarker extends Component<StatusBarProps> {
  render() {
    const {barStyle, hidden} = this.props;
    return createElement('template', {'data-bar-style': barStyle, 'data-bar-hidden': hidden});
  }
}

/** Adds the parts of React Native's API that the app uses and react-native-web lacks. */
export function extendReactNativeWeb(): void {
  // Its StatusBar is an empty function. With this prototype, React renders it as the class above.
  Object.setPrototypeOf(StatusBar.prototype, StatusBarMarker.prototype);

  Object.assign(TextInput.State, {currentlyFocusedInput: getFocusedField});
}
