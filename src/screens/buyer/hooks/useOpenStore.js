import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the store page, or returns to it if it is in the stack. */
export const useOpenStore = storeId => {
  const navigation = useNavigation();

  return () => navigation.navigate('Store', { storeId }, { pop: true });
};
