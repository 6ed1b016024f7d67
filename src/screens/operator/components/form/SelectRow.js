import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  FieldFrame,
  InfoRow,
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
  const rowProps = {
    icon,
    title: label,
    subtitle: valueLabel || t('select.choose'),
  };
  // The selected option comes first, so that a shortened list still shows it.
  const matches = [
    ...options.filter(option => option.value === value),
    ...options.filter(option => option.value !== value),
  ].filter(option => foldText(option.label).includes(foldText(searchText)));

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
      {disabled ? (
        <InfoRow {...rowProps} />
      ) : (
        <MenuRow {...rowProps} onPress={() => setIsOpen(true)} />
      )}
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
