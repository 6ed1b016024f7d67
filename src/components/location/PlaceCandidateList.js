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
      {candidates.map((candidate, index) => {
        const [locality, ...regions] = candidate.label.split(', ');
        return (
          <MenuRow
            key={index}
            aria-label={candidate.label}
            icon="map-marker-outline"
            title={locality}
            subtitle={regions.join(', ')}
            onPress={() => onSelect(candidate)}
          />
        );
      })}
    </Card>
  );
};

export default PlaceCandidateList;
