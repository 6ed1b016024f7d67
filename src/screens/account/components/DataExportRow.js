import { useTranslation } from 'react-i18next';

import { useCreateDataExportLinkMutation } from '../../../api';
import { MenuRow } from '../../../components';
import { useOpenDownload } from '../../../hooks/useOpenDownload';

const DataExportRow = () => {
  const { t } = useTranslation('account');
  const openDownload = useOpenDownload();
  const [createDataExportLink] = useCreateDataExportLinkMutation();

  return (
    <MenuRow
      icon="tray-arrow-down"
      title={t('dataExport.title')}
      subtitle={t('dataExport.subtitle')}
      trailingIcon="open-in-new"
      onPress={() => openDownload(createDataExportLink())}
    />
  );
};

export default DataExportRow;
