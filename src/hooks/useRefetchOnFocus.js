import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches `query` whenever its screen regains focus. */
export const useRefetchOnFocus = ({ isFetching, isUninitialized, refetch }) => {
  const navigation = useNavigation();
  const canRefetch = !isFetching && !isUninitialized;

  useEffect(() => {
    if (canRefetch) {
      return navigation.addListener('focus', () => refetch());
    }
  }, [canRefetch, navigation, refetch]);
};
