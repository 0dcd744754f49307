import { Keyboard, type ViewProps } from 'react-native';

/** For a view whose buttons must leave the focus in a text field. On a phone they always do. */
export const keepsFocus: ViewProps = {};

/** Whether a field lost its focus only because the user turned to another window. */
export const leftForAnotherWindow = (): boolean => false;

/** Android leaves its keyboard up when the focus moves to a field that wants none. */
export function hideSystemKeyboard(): void {
  if (Keyboard.isVisible()) Keyboard.dismiss();
}
