import { PagedList, SkeletonList } from '../../../../components';
import OfferCard from './OfferCard';

// A card is about a quarter of the screen's height.
const INITIAL_CARD_COUNT = 5;

const renderOffer = ({ item }) => <OfferCard listing={item} />;

const OfferList = listProps => (
  <PagedList
    renderItem={renderOffer}
    initialNumToRender={INITIAL_CARD_COUNT}
    skeleton={<SkeletonList variant="photoCard" />}
    {...listProps}
  />
);

export default OfferList;
