import FieldScrollView from './FieldScrollView';
import { useScrollProps } from './useScrollProps';

const ScrollBody = ({ onRefresh, contentStyle, ...scrollViewProps }) => {
  const scrollProps = useScrollProps({ onRefresh, contentStyle });

  return <FieldScrollView {...scrollProps} {...scrollViewProps} />;
};

export default ScrollBody;
