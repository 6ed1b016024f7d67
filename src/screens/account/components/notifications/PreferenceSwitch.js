import { useSelector } from 'react-redux';

import { useUpdateMeMutation } from '../../../../api';
import { Notice, SwitchRow } from '../../../../components';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { selectUser } from '../../../../redux/sessionSlice';

/** Saves the user's boolean `fieldName` on change, and reverts on failure. */
const PreferenceSwitch = ({ fieldName, onEnabled, ...rowProps }) => {
  const getErrorMessage = useErrorMessage();
  const user = useSelector(selectUser);
  const [updateMe, { error, isLoading, originalArgs }] = useUpdateMeMutation();

  const savePreference = async isEnabled => {
    const { data } = await updateMe({ [fieldName]: isEnabled });
    if (data && isEnabled) {
      onEnabled?.();
    }
  };

  return (
    <>
      <SwitchRow
        value={(isLoading ? originalArgs : user)[fieldName]}
        onChange={savePreference}
        disabled={isLoading}
        {...rowProps}
      />
      <Notice message={getErrorMessage(error)} />
    </>
  );
};

export default PreferenceSwitch;
