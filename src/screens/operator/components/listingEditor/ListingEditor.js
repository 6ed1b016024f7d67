import { useState } from 'react';

import { createNextValues } from '../../forms/listingValues';
import ListingForm from './ListingForm';

/** Mounts a fresh form for each item of "Save and add another". */
const ListingEditor = ({ createInitialValues, store, ...formProps }) => {
  const [form, setForm] = useState(() => ({
    key: 'first',
    initialValues: createInitialValues(),
  }));

  const startNextListing = savedListing =>
    setForm({
      key: savedListing.id,
      initialValues: createNextValues(savedListing, store),
    });

  return (
    <ListingForm
      key={form.key}
      initialValues={form.initialValues}
      store={store}
      onAddAnother={startNextListing}
      {...formProps}
    />
  );
};

export default ListingEditor;
