import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import FieldFrame from './FieldFrame';
import { fieldStyles, getFieldColors } from './fieldStyles';
import { useFieldReveal } from './useFieldReveal';

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** `action` is a button beside the input, which shares its label and error. */
const TextField = ({
  label,
  error,
  hint,
  icon,
  prefix,
  isPassword = false,
  hasCounter = false,
  action,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frameRef = useFieldReveal(isFocused);
  const { value = '', maxLength, multiline, editable = true } = inputProps;

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      error={error}
      hint={hint}
      counter={hasCounter && `${value.length}/${maxLength}`}
      style={style}
    >
      <View style={styles.row}>
        <View
          style={[
            fieldStyles.box,
            styles.box,
            getFieldColors(colors, { error, isFocused }),
            !editable && fieldStyles.disabled,
          ]}
        >
          {icon && <Icon name={icon} size={20} color="mutedText" />}
          {prefix ? <AppText color="mutedText">{prefix}</AppText> : null}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error || hint}
            placeholderTextColor={colors.mutedText}
            cursorColor={colors.primary}
            secureTextEntry={isPassword && !isRevealed}
            // The button above an iOS number pad is in English by default.
            inputAccessoryViewButtonLabel={
              inputProps.returnKeyType === 'next'
                ? t('actions.continue')
                : t('actions.done')
            }
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[
              fieldStyles.input,
              multiline && styles.multiline,
              { color: colors.text },
              inputStyle,
            ]}
            {...(isPassword && PASSWORD_PROPS)}
            {...inputProps}
          />
          {isPassword && (
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={
                isRevealed
                  ? t('controls.hidePassword')
                  : t('controls.showPassword')
              }
              onPress={() => setIsRevealed(!isRevealed)}
              style={fieldStyles.trailingButton}
            />
          )}
        </View>
        {action}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1 },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});

export default TextField;
