import { useSelector } from 'react-redux';

import { selectIsOnline } from '../redux/connectivitySlice';

export const useIsOnline = () => useSelector(selectIsOnline);
