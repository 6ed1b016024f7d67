import { useTranslation } from 'react-i18next';

import { useGetListingQuery } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnStore } from '../../hooks/useOwnStore';
import PendingFormScreen from './components/form/PendingFormScreen';
import ListingEditor from './components/listingEditor/ListingEditor';
import {
  createCopyValues,
  createEditValues,
  createEmptyValues,
} from './forms/listingValues';

/** With `isCopy`, the listing `listingId` only prefills a new listing. */
const ListingEditorScreen = ({ route }) => {
  const { listingId, isCopy = false } = route.params ?? {};
  const { t } = useTranslation('storeListings');
  const { formatPriceInput } = useFormatters();
  const { data: store } = useOwnStore();
  const listingQuery = useGetListingQuery({ listingId }, { skip: !listingId });
  const source = listingQuery.currentData;
  const title =
    listingId && !isCopy ? t('editor.editTitle') : t('editor.newTitle');

  if (listingId && !source) {
    return <PendingFormScreen title={title} query={listingQuery} />;
  }

  const createValues = isCopy ? createCopyValues : createEditValues;
  return (
    <ListingEditor
      title={title}
      store={store}
      listing={isCopy ? undefined : source}
      createInitialValues={() =>
        source
          ? createValues(source, store, formatPriceInput)
          : createEmptyValues(store)
      }
    />
  );
};

export default ListingEditorScreen;
