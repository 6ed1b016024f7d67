import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back after a request. If the user has left the
 * screen meanwhile it does nothing, because goBack would close another screen.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
