import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, MenuRow } from '../../../../components';
import { STORE_TYPE_ICONS } from '../../../../utils/enums';
import { useOpenStore } from '../../hooks/useOpenStore';
import { useSetFollow } from '../../hooks/useSetFollow';

const FollowedStoreRow = ({ store }) => {
  const { t } = useTranslation('browse');
  const openStore = useOpenStore(store.id);
  const setFollow = useSetFollow(store);

  return (
    <Card style={styles.card}>
      <MenuRow
        icon={STORE_TYPE_ICONS[store.type]}
        title={store.name}
        subtitle={store.address}
        trailingIcon={null}
        onPress={openStore}
        style={styles.link}
      />
      <IconButton
        variant="plain"
        icon="heart"
        color="error"
        label={t('follow.unfollowStore', { store: store.name })}
        onPress={() => setFollow(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});

export default memo(FollowedStoreRow);
