import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesProvider';
import Notice from '../Notice';

/** Explains a `failure` of useCurrentPosition; renders nothing for null. */
const LocationFailureNotice = ({ failure }) => {
  const { t } = useTranslation('location');
  const { permissions } = useServices();
  const isPermissionFailure = failure === 'denied' || failure === 'blocked';

  return failure ? (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      message={t(`failures.${failure}`)}
      actionTitle={isPermissionFailure && t('common:actions.openSettings')}
      onActionPress={permissions.openSettings}
    />
  ) : null;
};

export default LocationFailureNotice;
