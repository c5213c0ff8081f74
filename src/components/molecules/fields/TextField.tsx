import type { LucideIcon } from 'lucide-react-native';
import { use, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';

import type { ColorName } from '@/assets/theme/colors';
import { RADII, SPACING } from '@/assets/theme/layout';
import { INPUT_TEXT } from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { FocusedFieldContext } from '../FormScrollView';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';
import { Suggestions } from './Suggestions';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'placeholder'
  | 'returnKeyType'
>;

interface Props extends FieldProps<string>, InputProps {
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  mask?: Mask;
  onBlur?: () => void;
  /** Earlier values, offered as chips. */
  suggestions?: readonly string[];
  /** Controls inside the right edge of the field. */
  trailing?: ReactNode;
}

function getBorderColor(isInvalid: boolean, isFocused: boolean): ColorName {
  if (isInvalid) {
    return 'error';
  }
  return isFocused ? 'indicator' : 'outline';
}

export function TextField({
  error,
  hideLabel,
  hint,
  icon,
  inputRef,
  label,
  onBlur,
  onChange,
  onNext,
  suggestions = [],
  trailing,
  value,
  ...inputProps
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  // An empty required field asks for its value without reporting an error.
  const isInvalid = error !== undefined && value !== '';
  const borderColor = colors[getBorderColor(isInvalid, isFocused)];

  return (
    <View collapsable={false} ref={fieldRef} style={styles.field}>
      {!hideLabel && (
        <AppText aria-hidden variant="bodyStrong">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <MaskInput
          accessibilityHint={error ?? hint}
          aria-label={label}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          onBlur={() => {
            setFocusedField(null);
            setIsFocused(false);
            onBlur?.();
          }}
          onChangeText={(text) => onChange(text)}
          onFocus={() => {
            setFocusedField(fieldRef.current);
            setIsFocused(true);
          }}
          onSubmitEditing={onNext}
          placeholder=""
          placeholderTextColor={colors.onSurfaceVariant}
          ref={inputRef}
          returnKeyType={
            inputProps.multiline ? undefined : (onNext && 'next') || 'done'
          }
          selectionColor={colors.indicator}
          submitBehavior={onNext && 'submit'}
          {...inputProps}
          style={[
            styles.input,
            icon && styles.afterIcon,
            Boolean(trailing) && styles.beforeTrailing,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface },
          ]}
          value={value}
        />
        {trailing}
      </View>
      <FieldMessage isError={isInvalid} message={error ?? hint} />
      <Suggestions onSelect={onChange} suggestions={suggestions} />
    </View>
  );
}

const styles = StyleSheet.create({
  afterIcon: { paddingLeft: SPACING.sm },
  beforeTrailing: { paddingRight: 0 },
  field: { gap: 6 },
  frame: {
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    paddingRight: 2,
  },
  input: {
    ...INPUT_TEXT,
    flex: 1,
    minHeight: 48,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  multiline: { maxHeight: 180, minHeight: 72, textAlignVertical: 'top' },
});
