import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { createStyles, RADII, useTheme } from '@/theme';
import { Icon, type IconComponent } from '../Icon';
import { Column } from '../Layout';
import { IsInSheetContext } from '../overlays/Sheet';
import { Text, useTextProps, type TextVariant } from '../Text';

const SELECTION_ALPHA = '59';

/** Returns the props that give a native text input the theme's colours. */
export function useInputColorProps(): TextInputProps {
  const { colors, colorScheme, tones } = useTheme();
  const { base } = tones.accent;
  return {
    placeholderTextColor: colors.mutedText,
    keyboardAppearance: colorScheme,
    cursorColor: base,
    selectionHandleColor: base,
    // Only iOS makes the selection translucent by itself.
    selectionColor: Platform.OS === 'android' ? base + SELECTION_ALPHA : base,
  };
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers and shows it as the placeholder. */
  hidesLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  error,
  hint,
  icon,
  trailing,
  variant = 'row',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colorProps = useInputColorProps();
  const textProps = useTextProps(variant);
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Column gap={6}>
      {!hidesLabel && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <Input
          aria-label={label}
          placeholder={hidesLabel ? label : undefined}
          {...colorProps}
          {...textProps}
          {...props}
          style={[
            textProps.style,
            styles.input,
            !props.multiline && styles.singleLine,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      hidesLabel
      icon={Search}
      variant="body"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  return message ? (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  ) : null;
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.accent.strong },
  invalid: { borderColor: tones.danger.strong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
  // On iOS, a line height moves the text of a single-line input off its centre.
  singleLine: { lineHeight: undefined },
}));
