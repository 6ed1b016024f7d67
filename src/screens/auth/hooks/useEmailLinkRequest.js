import { useRequestEmailLinkMutation } from '../../../api';
import { useLanguage } from '../../../hooks/useLanguage';

export const useEmailLinkRequest = isPasswordReset => {
  const language = useLanguage();
  const [requestEmailLink, { error }] = useRequestEmailLinkMutation();

  const requestLink = email =>
    requestEmailLink({ email: email.trim(), language, isPasswordReset });

  return { requestLink, error };
};
