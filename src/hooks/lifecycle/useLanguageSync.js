import { useEffect, useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { useUpdateMeMutation } from '../../api';
import i18n from '../../i18n';
import { selectUser } from '../../redux/sessionSlice';
import { useIsOnline } from '../useIsOnline';
import { useLanguage } from '../useLanguage';

/** Applies the language to the app, and saves it for emails and pushes. */
export const useLanguageSync = () => {
  const [updateMe] = useUpdateMeMutation();
  const language = useLanguage();
  const savedLanguage = useSelector(state => selectUser(state)?.language);
  const isOnline = useIsOnline();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) {
      updateMe({ language });
    }
  }, [isOnline, language, savedLanguage, updateMe]);
};
