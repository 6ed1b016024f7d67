import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, EmptyState } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useBrowseParams } from '../../../../hooks/useBrowseParams';
import { useFormatters } from '../../../../hooks/useFormatters';
import { radiusChanged } from '../../../../redux/locationSlice';
import { RADIUS_OPTIONS_KM } from '../../../../utils/enums';
import { useSearchArea } from '../../hooks/useSearchArea';

const getEmptyReason = ({ query, category, collectNow }, excludedAllergens) => {
  if (category || collectNow) {
    return 'filters';
  }
  if (query) {
    return 'search';
  }
  return excludedAllergens?.length > 0 ? 'allergens' : 'nearby';
};

/** Says why no offer is listed, and offers a wider search. */
const NearbyEmptyState = ({ filters = {}, onClear }) => {
  const { t } = useTranslation('browse');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { radiusKm, distance } = useSearchArea();
  const reason = getEmptyReason(filters, useBrowseParams().excludedAllergens);
  const title = t(`empty.${reason}.title`, { query: filters.query });
  useAnnouncement(title);

  const nextRadiusKm = RADIUS_OPTIONS_KM.find(option => option > radiusKm);
  const areaAction = nextRadiusKm
    ? {
        title: t('empty.widenRadius', {
          distance: formatDistance(nextRadiusKm),
        }),
        onPress: () => dispatch(radiusChanged(nextRadiusKm)),
      }
    : {
        title: t('empty.changeLocation'),
        onPress: () => navigation.navigate('ChangeLocation'),
      };
  const stateProps = {
    title,
    message: t(`empty.${reason}.message`, { distance }),
  };

  return reason === 'filters' || reason === 'search' ? (
    <EmptyState
      {...stateProps}
      actionTitle={t(`empty.${reason}.action`)}
      onActionPress={onClear}
    >
      <Button variant="text" {...areaAction} />
    </EmptyState>
  ) : (
    <EmptyState
      {...stateProps}
      pose="base"
      actionTitle={areaAction.title}
      onActionPress={areaAction.onPress}
    />
  );
};

export default NearbyEmptyState;
