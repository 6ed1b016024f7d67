import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField, Notice } from '../../../../components';
import { ALLERGENS, DIET_TAGS, EXPIRY_TYPES } from '../../../../utils/enums';
import FormChips from '../form/FormChips';
import FormSection from '../form/FormSection';

const ALLERGEN_DECLARATIONS = ['listed', 'none', 'notProvided'];

const FoodLabelSections = ({ timeZone, isPublished }) => {
  const { t } = useTranslation('storeListings');
  const { values } = useFormikContext();

  const allergenOptions = ALLERGENS.map(value => ({
    value,
    label: t(`common:allergens.${value}`),
  }));

  return (
    <>
      <FormSection
        title={t('editor.allergenSection')}
        fieldNames={['allergens', 'mayContainAllergens']}
      >
        <FormChips
          name="allergenDeclaration"
          label={t('editor.declarationLabel')}
          hint={t(`editor.declarationHints.${values.allergenDeclaration}`)}
          options={ALLERGEN_DECLARATIONS.map(value => ({
            value,
            label: t(`editor.declarations.${value}`),
          }))}
        />
        {values.allergenDeclaration === 'listed' && (
          <>
            <FormChips
              name="allergens"
              label={t('editor.contains')}
              options={allergenOptions}
            />
            <FormChips
              name="mayContainAllergens"
              label={t('editor.mayContain')}
              options={allergenOptions.filter(
                ({ value }) => !values.allergens.includes(value),
              )}
            />
            {isPublished && (
              <Notice tone="info" message={t('editor.allergenUpdate')} />
            )}
          </>
        )}
      </FormSection>
      <FormSection
        title={t('editor.labelSection')}
        fieldNames={['dietTags', 'expiryType', 'expiryDate']}
      >
        <FormChips
          name="dietTags"
          label={t('editor.dietTags')}
          options={DIET_TAGS.map(value => ({
            value,
            label: t(`common:dietTags.${value}`),
          }))}
        />
        <FormChips
          name="expiryType"
          label={t('editor.expiryType')}
          options={[
            { value: null, label: t('editor.noExpiry') },
            ...EXPIRY_TYPES.map(value => ({
              value,
              label: t(`common:expiryTypes.${value}`),
            })),
          ]}
        />
        {values.expiryType && (
          <FormDateTimeField
            name="expiryDate"
            mode="date"
            label={t(`common:expiryTypes.${values.expiryType}`)}
            timeZone={timeZone}
          />
        )}
      </FormSection>
    </>
  );
};

export default FoodLabelSections;
