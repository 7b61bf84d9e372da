import { Platform } from 'react-native';

// A decimal pad lacks the slash and the space of "1 1/2".
export const FRACTION_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

/** For an input that sends an invite to an address and stays focused for the next one. */
export const INVITE_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'send',
  submitBehavior: 'submit',
} as const;
