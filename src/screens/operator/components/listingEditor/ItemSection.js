import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../../components';
import { getNextKeyProps } from '../../../../components/form/returnKeys';
import { CATEGORIES, CATEGORY_ICONS } from '../../../../utils/enums';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../forms/listingSchema';
import FormChips from '../form/FormChips';
import FormSection from '../form/FormSection';
import PhotosField from './PhotosField';

const ItemSection = () => {
  const { t } = useTranslation('storeListings');
  const descriptionRef = useRef(null);

  return (
    <FormSection fieldNames={['photoUrls', 'title', 'description', 'category']}>
      <PhotosField />
      <FormField
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        {...getNextKeyProps(descriptionRef)}
      />
      <FormField
        ref={descriptionRef}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
        hasCounter
      />
      <FormChips
        name="category"
        label={t('editor.category')}
        options={CATEGORIES.map(category => ({
          value: category,
          label: t(`common:categories.${category}`),
          icon: CATEGORY_ICONS[category],
        }))}
      />
    </FormSection>
  );
};

export default ItemSection;
