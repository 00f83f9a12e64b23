import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The height that the keyboard covers. Pushed screens and sheets both end at
 * the bottom of the window, so it needs no offset, unlike KeyboardAvoidingView.
 */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener('keyboardWillHide', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setHeight(0);
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
