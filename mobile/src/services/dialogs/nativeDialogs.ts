import { Alert } from 'react-native';
import type { Dialogs } from './Dialogs.ts';

export function createNativeDialogs(): Dialogs {
  return {
    requestChoice: ({ title, message, choices }) =>
      new Promise((resolve) => {
        const buttons = choices.map(({ label, value, style }) => ({
          text: label,
          style,
          onPress: () => resolve(value),
        }));
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
      }),
  };
}
