import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  FieldFrame,
  MenuRow,
  RadioGroup,
  SearchField,
} from '../../../../components';

const MAX_VISIBLE_OPTIONS = 30;

const foldText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

/** A row that opens a searchable list of `options`. */
const SelectRow = ({
  icon,
  label,
  options,
  value,
  valueLabel,
  error,
  hint,
  disabled = false,
  onChange,
}) => {
  const { t } = useTranslation('storeSetup');
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option =>
    foldText(option.label).includes(foldText(searchText)),
  );

  const closeSheet = () => {
    setIsOpen(false);
    setSearchText('');
  };
  const selectOption = optionValue => {
    closeSheet();
    onChange(optionValue);
  };

  return (
    <FieldFrame error={error} hint={hint}>
      <MenuRow
        icon={icon}
        title={label}
        subtitle={valueLabel || t('select.choose')}
        trailingIcon={disabled ? null : 'chevron-right'}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={label} onClose={closeSheet}>
        <SearchField
          variant="surface"
          placeholder={t('select.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <RadioGroup
          label={label}
          options={matches.slice(0, MAX_VISIBLE_OPTIONS)}
          value={value}
          onChange={selectOption}
        />
        {matches.length === 0 && (
          <AppText color="mutedText">{t('select.noMatches')}</AppText>
        )}
        {matches.length > MAX_VISIBLE_OPTIONS && (
          <AppText color="mutedText">{t('select.moreMatches')}</AppText>
        )}
      </BottomSheet>
    </FieldFrame>
  );
};

export default SelectRow;
