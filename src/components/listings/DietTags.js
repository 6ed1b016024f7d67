import { useTranslation } from 'react-i18next';
import Tag from '../Tag';

/** Renders sibling tags, which the parent lays out. */
const DietTags = ({ dietTags }) => {
  const { t } = useTranslation('common');

  return dietTags.map(dietTag => (
    <Tag key={dietTag} label={t(`dietTags.${dietTag}`)} />
  ));
};

export default DietTags;
