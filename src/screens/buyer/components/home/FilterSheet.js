import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  BottomSheet,
  Button,
  ChipGroup,
  FieldFrame,
  Notice,
  SwitchRow,
} from '../../../../components';
import AllergenChips from '../../../../components/listings/AllergenChips';
import { useAllergenFilter } from '../../../../hooks/useAllergenFilter';
import { useFormatters } from '../../../../hooks/useFormatters';
import { radiusChanged, selectRadiusKm } from '../../../../redux/locationSlice';
import { spacing } from '../../../../theme';
import { RADIUS_OPTIONS_KM } from '../../../../utils/enums';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';

/** Edits a draft, which closing the sheet without applying discards. */
const FilterSheet = ({ filters, onApply, onClose }) => {
  const { t } = useTranslation('browse');
  const dispatch = useDispatch();
  const { formatDistance } = useFormatters();
  const categoryOptions = useCategoryOptions();
  const allergenFilter = useAllergenFilter();
  const [radiusKm, setRadiusKm] = useState(useSelector(selectRadiusKm));
  const [category, setCategory] = useState(filters.category);
  const [collectNow, setCollectNow] = useState(filters.collectNow);

  // The allergens are a saved safety setting, so a reset keeps them.
  const resetDraft = () => {
    setCategory(null);
    setCollectNow(false);
  };

  const applyDraft = async () => {
    if (await allergenFilter.save()) {
      dispatch(radiusChanged(radiusKm));
      onApply({ category, collectNow });
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible
      title={t('filters.title')}
      onClose={onClose}
      headerAccessory={
        <Button
          title={t('filters.reset')}
          variant="text"
          isCompact
          disabled={!category && !collectNow}
          onPress={resetDraft}
        />
      }
      footer={
        <>
          <Notice message={allergenFilter.errorMessage} />
          <Button title={t('filters.apply')} onPress={applyDraft} />
        </>
      }
    >
      <SwitchRow
        icon="clock-fast"
        title={t('filters.collectNow')}
        subtitle={t('filters.collectNowHint')}
        value={collectNow}
        onChange={setCollectNow}
      />
      <FieldFrame label={t('filters.radius')} style={styles.section}>
        <ChipGroup
          label={t('filters.radius')}
          options={RADIUS_OPTIONS_KM.map(value => ({
            value,
            label: formatDistance(value),
          }))}
          value={radiusKm}
          onChange={setRadiusKm}
          style={styles.radiusOptions}
        />
      </FieldFrame>
      <FieldFrame label={t('filters.category')} style={styles.section}>
        <ChipGroup
          label={t('filters.category')}
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
      </FieldFrame>
      <FieldFrame
        label={t('filters.allergens')}
        hint={t('filters.allergensHint')}
        style={styles.section}
      >
        <AllergenChips
          label={t('filters.allergens')}
          values={allergenFilter.allergens}
          onChange={allergenFilter.setAllergens}
        />
      </FieldFrame>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // The five options then fit on one line of a 390-point screen.
  radiusOptions: { columnGap: 5 },
});

export default FilterSheet;
