import { jwtDecode } from 'jwt-decode';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useChangePasswordMutation } from '../../../api';
import { useApiForm } from '../../../hooks/useApiForm';
import { selectToken, selectUser } from '../../../redux/sessionSlice';
import {
  validateNewPassword,
  validatePasswordChange,
} from '../../../utils/accountValidators';

const PASSWORD_RESET_WINDOW_MS = 15 * 60 * 1000;

const isPasswordResetAllowed = token =>
  Date.now() - (jwtDecode(token).emailLinkRedeemedAt ?? 0) * 1000 <
  PASSWORD_RESET_WINDOW_MS;

export const usePasswordForm = onSaved => {
  const user = useSelector(selectUser);
  const token = useSelector(selectToken);
  const [changePassword] = useChangePasswordMutation();
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(
    () => user.hasPassword && !isPasswordResetAllowed(token),
  );

  const savePassword = async ({ password, currentPassword }) => {
    const result = await changePassword(
      needsCurrentPassword ? { password, currentPassword } : { password },
    );
    // The reset window can end while the form is open.
    if (result.error?.fields?.currentPassword) {
      setNeedsCurrentPassword(true);
    }
    return result;
  };

  const { formik } = useApiForm({
    initialValues: { currentPassword: '', password: '' },
    validate: needsCurrentPassword
      ? validatePasswordChange
      : validateNewPassword,
    save: savePassword,
    onSaved,
  });

  return { formik, needsCurrentPassword };
};
