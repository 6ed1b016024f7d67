import { useTranslation } from 'react-i18next';
import { useBrowseParams } from '../../hooks/useBrowseParams';
import { useFormatters } from '../../hooks/useFormatters';
import {
  findExcludedAllergens,
  passesAllergenFilter,
} from '../../utils/allergens';
import Notice from '../Notice';

/** Warns when `item` fails the user's saved allergen filter. */
const AllergenFilterNotice = ({ item, style }) => {
  const { t } = useTranslation('browse');
  const { formatAllergens } = useFormatters();
  const { excludedAllergens = [] } = useBrowseParams();

  if (passesAllergenFilter(item, excludedAllergens)) {
    return null;
  }
  const matches = findExcludedAllergens(item, excludedAllergens);
  const message =
    matches.length > 0
      ? t('labels.filterMatch', { allergens: formatAllergens(matches) })
      : t('labels.filterUnknown');

  return <Notice tone="warning" message={message} style={style} />;
};

export default AllergenFilterNotice;
