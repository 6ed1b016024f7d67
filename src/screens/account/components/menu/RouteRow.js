import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../../../components';

const RouteRow = ({ routeName, ...rowProps }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <MenuRow
      title={t(`routes.${routeName}`)}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
};

export default RouteRow;
