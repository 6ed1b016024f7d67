import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateListingMutation,
  useUpdateListingMutation,
} from '../../../api';
import { useToast } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { createValidator } from '../../../utils/forms';
import { getChangedFields } from '../forms/changes';
import { createListingSchema } from '../forms/listingSchema';
import { LISTING_FIELD_NAMES, toListingBody } from '../forms/listingValues';

export const useListingForm = ({ store, listing, initialValues }) => {
  const { t } = useTranslation('storeListings');
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const isPublished = Boolean(listing) && listing.status !== 'draft';
  // Formik passes only values to its callbacks, not the button that was pressed.
  const submissionRef = useRef({ status: isPublished ? undefined : 'active' });

  const validate = values => {
    const { status } = submissionRef.current;
    const schema = createListingSchema({ store, listing, status });
    return createValidator(schema)(values);
  };

  const save = values => {
    const { status } = submissionRef.current;
    const body = toListingBody(values, store);
    if (!listing) {
      return createListing({ storeId: store.id, ...body, status });
    }
    // An unchanged field is omitted, so that it cannot overwrite a newer value.
    const previousBody = toListingBody(initialValues, store);
    const changes = getChangedFields(previousBody, body);
    return updateListing({ listingId: listing.id, ...changes, status });
  };

  const onSaved = savedListing => {
    const { status = 'updated', onSuccess } = submissionRef.current;
    showToast(t(`editor.saved.${status}`, { title: savedListing.title }));
    if (onSuccess) {
      onSuccess(savedListing);
    } else {
      closeScreen();
    }
  };

  const { formik } = useApiForm({
    initialValues,
    validate,
    fieldNames: LISTING_FIELD_NAMES,
    save,
    onSaved,
  });

  /** Without `status` the listing keeps its own; without `onSuccess` the screen closes. */
  const submitListing = ({ status, onSuccess } = {}) => {
    submissionRef.current = { status, onSuccess };
    return formik.submitForm();
  };

  return { formik, isPublished, submitListing };
};
