import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITED_FONT_SCALE, sizes, useTheme } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { fieldStyles, getFieldColors } from './fieldStyles';

const SearchField = ({
  value,
  onChangeText,
  placeholder,
  variant = 'header',
  style,
  ...inputProps
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isOnHeader = variant === 'header';
  const hintColor = isOnHeader ? 'onHeader' : 'mutedText';
  const textColor = isOnHeader ? colors.onHeader : colors.text;
  const headerColors = {
    backgroundColor: colors.headerControl,
    borderColor: isFocused ? colors.onHeader : colors.headerOutline,
  };

  return (
    <View
      style={[
        fieldStyles.box,
        isOnHeader
          ? [styles.headerBox, headerColors]
          : getFieldColors(colors, { isFocused }),
        style,
      ]}
    >
      <Icon name="magnify" color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors[hintColor]}
        cursorColor={textColor}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[fieldStyles.input, styles.overBorder, { color: textColor }]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          color={hintColor}
          label={t('controls.clearSearch')}
          onPress={() => onChangeText('')}
          style={[fieldStyles.trailingButton, styles.overBorder]}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  headerBox: { minHeight: sizes.touchTarget },
  // The box reaches the touch target height only with its border.
  overBorder: { marginVertical: -1 },
});

export default SearchField;
