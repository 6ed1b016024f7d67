import { useSelector } from 'react-redux';

import { selectIsOnline } from '../redux/connectivitySlice';

const useIsOnline = () => useSelector(selectIsOnline);

export default useIsOnline;
