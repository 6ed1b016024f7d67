import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Button, Card, IconTile } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { selectPlace } from '../../../../redux/locationSlice';
import { getDistanceKm } from '../../../../utils/distance';
import { STORE_TYPE_ICONS } from '../../../../utils/enums';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import StoreRating from './StoreRating';

const StoreSummary = ({ store }) => {
  const { t } = useTranslation('browse');
  const { formatDistance } = useFormatters();
  const place = useSelector(selectPlace);
  const { isFollowing, icon, label, toggleFollow } = useFollowToggle(store);
  const facts = [
    t(`common:storeTypes.${store.type}`),
    place && formatDistance(getDistanceKm(place.point, store.point)),
  ];

  return (
    <Card style={styles.card}>
      <IconTile icon={STORE_TYPE_ICONS[store.type]} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <StoreRating store={store} />
      </View>
      <Button
        title={isFollowing ? t('follow.following') : t('follow.follow')}
        aria-label={label}
        icon={icon}
        variant={isFollowing ? 'secondary' : 'primary'}
        isCompact
        onPress={toggleFollow}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  texts: { flexGrow: 10 },
  button: { flexGrow: 1 },
});

export default StoreSummary;
