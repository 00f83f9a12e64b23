import { Dimensions } from 'react-native';

/**
 * Reports `textScale` as the system's `fontScale`, from which the theme sizes
 * its text. react-native-web always reports 1 and has no setter for it.
 */
export function applyTextScale(textScale) {
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = textScale;
  });
}
