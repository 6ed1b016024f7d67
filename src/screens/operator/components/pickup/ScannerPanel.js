import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useIsAppActive } from '../../../../hooks/useIsAppActive';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import ScannerPlaceholder from './ScannerPlaceholder';
import Viewfinder from './Viewfinder';

/** The camera, or the reason why it cannot scan. */
const ScannerPanel = ({ isVerifying, onScan }) => {
  const { t } = useTranslation('storeOrders');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isInForeground = useIsAppActive();
  const isVisible = isFocused && isInForeground;
  const permission = useCameraPermission(isVisible);
  const [hasFailed, setHasFailed] = useState(false);

  if (!isOnline) {
    return <ScannerPlaceholder reason="offline" />;
  }
  if (hasFailed || permission.status === 'unavailable') {
    return (
      <ScannerPlaceholder reason="unavailable">
        {hasFailed && (
          <Button
            title={t('common:actions.retry')}
            variant="secondary"
            onPress={() => setHasFailed(false)}
          />
        )}
      </ScannerPlaceholder>
    );
  }
  if (['denied', 'blocked'].includes(permission.status)) {
    return (
      <ScannerPlaceholder
        reason={permission.needsSettings ? 'blocked' : 'denied'}
      >
        {permission.status === 'denied' && (
          <Button
            title={t('scanner.allow')}
            variant="secondary"
            onPress={permission.requestPermission}
          />
        )}
        {permission.needsSettings && (
          <Button
            title={t('common:actions.openSettings')}
            variant="secondary"
            onPress={permission.openSettings}
          />
        )}
      </ScannerPlaceholder>
    );
  }
  return (
    <Viewfinder
      hasPermission={permission.status === 'granted'}
      isActive={isVisible}
      isVerifying={isVerifying}
      onScan={onScan}
      onError={() => setHasFailed(true)}
    />
  );
};

export default ScannerPanel;
