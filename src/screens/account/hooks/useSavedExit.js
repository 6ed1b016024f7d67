import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../../components';

/** Returns a form's `onSaved`, which shows `message` and goes back. */
export const useSavedExit = message => {
  const navigation = useNavigation();
  const { showToast } = useToast();

  return () => {
    showToast(message);
    // The user may have left the screen while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
