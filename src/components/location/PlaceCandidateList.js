import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Card from '../Card';
import MenuRow from '../MenuRow';

const PlaceCandidateList = ({ candidates, onSelect }) => {
  const { t } = useTranslation('location');
  const title = t('search.chooseCandidate');
  useAnnouncement(title);

  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      {candidates.map((candidate, index) => (
        <MenuRow
          key={index}
          icon="map-marker-outline"
          title={candidate.label}
          onPress={() => onSelect(candidate)}
        />
      ))}
    </Card>
  );
};

export default PlaceCandidateList;
