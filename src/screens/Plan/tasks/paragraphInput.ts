import type { TextInputProps } from 'react-native';

/** Returns the props of an input that wraps but holds no line break. The return key submits it. */
export function getParagraphInputProps(
  value: string,
  onChangeText: (text: string) => void,
  onSubmit: () => void,
): TextInputProps {
  return {
    value,
    multiline: true,
    scrollEnabled: false,
    submitBehavior: 'submit',
    onSubmitEditing: onSubmit,
    onChangeText(text) {
      if (text.includes('\n') && text.replace('\n', '') === value) {
        onSubmit();
      } else {
        onChangeText(text.replace(/\n/g, ' '));
      }
    },
  };
}
