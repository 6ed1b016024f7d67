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

  const buildOptions = (codes, keyPrefix) =>
    codes.map(code => ({ value: code, label: t(`${keyPrefix}.${code}`) }));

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
          options={buildOptions(ALLERGEN_DECLARATIONS, 'editor.declarations')}
        />
        {values.allergenDeclaration === 'listed' && (
          <>
            <FormChips
              name="allergens"
              label={t('editor.contains')}
              options={buildOptions(ALLERGENS, 'common:allergens')}
            />
            <FormChips
              name="mayContainAllergens"
              label={t('editor.mayContain')}
              options={buildOptions(
                ALLERGENS.filter(code => !values.allergens.includes(code)),
                'common:allergens',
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
          options={buildOptions(DIET_TAGS, 'common:dietTags')}
        />
        <FormChips
          name="expiryType"
          label={t('editor.expiryType')}
          options={[
            { value: null, label: t('editor.noExpiry') },
            ...buildOptions(EXPIRY_TYPES, 'common:expiryTypes'),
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
