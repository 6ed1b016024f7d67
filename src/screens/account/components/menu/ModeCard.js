import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card, MenuRow } from '../../../../components';
import {
  modeChanged,
  selectMode,
  selectRoles,
} from '../../../../redux/sessionSlice';

const MODE_ICONS = {
  buyer: 'basket-outline',
  operator: 'storefront-outline',
  support: 'face-agent',
};

const ModeCard = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const roles = useSelector(selectRoles);
  const currentMode = useSelector(selectMode);
  const otherModes = Object.keys(MODE_ICONS).filter(
    mode => mode !== currentMode && roles.includes(mode),
  );

  return (
    <Card>
      {otherModes.map(mode => (
        <MenuRow
          key={mode}
          icon={MODE_ICONS[mode]}
          title={t(`modes.${mode}.title`)}
          subtitle={t(`modes.${mode}.subtitle`)}
          trailingIcon="swap-horizontal"
          onPress={() => dispatch(modeChanged(mode))}
        />
      ))}
      {currentMode === 'buyer' && !roles.includes('operator') && (
        <MenuRow
          icon="store-plus-outline"
          title={t('menu.openStore')}
          subtitle={t('menu.openStoreSubtitle')}
          onPress={() => navigation.navigate('StoreSetup')}
        />
      )}
    </Card>
  );
};

export default ModeCard;
