import { useTranslation } from 'react-i18next';

import { useCreateDataExportLinkMutation } from '../../../api';
import { MenuRow, useToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

const DataExportRow = () => {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const openUrl = useOpenUrl();
  const [createDataExportLink] = useCreateDataExportLinkMutation();

  const downloadData = async () => {
    const { data, error } = await createDataExportLink();
    if (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    } else {
      await openUrl(data.url);
    }
  };

  return (
    <MenuRow
      icon="tray-arrow-down"
      title={t('dataExport.title')}
      subtitle={t('dataExport.subtitle')}
      trailingIcon="open-in-new"
      onPress={downloadData}
    />
  );
};

export default DataExportRow;
