import { ScrollView } from 'react-native';
import { useScrollProps } from './useScrollProps';

const ScrollBody = ({ onRefresh, contentStyle, ...scrollViewProps }) => {
  const scrollProps = useScrollProps({ onRefresh, contentStyle });

  return <ScrollView {...scrollProps} {...scrollViewProps} />;
};

export default ScrollBody;
