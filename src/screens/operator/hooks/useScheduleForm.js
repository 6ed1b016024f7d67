import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useCreateScheduleMutation,
  useDeleteScheduleMutation,
  useUpdateScheduleMutation,
} from '../../../api';
import { useDialog, useToast } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useMutationToast } from '../../../hooks/useMutationToast';
import { createValidator } from '../../../utils/forms';
import {
  createScheduleValues,
  scheduleSchema,
  toScheduleBody,
  toScheduleValues,
} from '../forms/scheduleForm';

export const useScheduleForm = ({ store, listing, schedule }) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const dialog = useDialog();
  const { showToast } = useToast();
  const reportMutation = useMutationToast();
  const [createSchedule] = useCreateScheduleMutation();
  const [updateSchedule] = useUpdateScheduleMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();

  const saveSchedule = body =>
    schedule
      ? updateSchedule({ scheduleId: schedule.id, ...body })
      : createSchedule({ storeId: store.id, listingId: listing.id, ...body });

  const { formik, allowLeave } = useApiForm({
    initialValues: schedule
      ? toScheduleValues(schedule)
      : createScheduleValues(listing, store.timeZone),
    validate: createValidator(scheduleSchema),
    save: values => saveSchedule(toScheduleBody(values)),
    onSaved: () => {
      showToast(t('schedules.saved'));
      if (navigation.isFocused()) {
        navigation.popTo('Schedules');
      }
    },
  });

  const confirmDeletion = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('schedules.deleteTitle'),
      message: t('schedules.deleteMessage'),
      confirmTitle: t('common:actions.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await reportMutation(
        deleteSchedule(schedule.id),
        t('schedules.deleted'),
      ))
    ) {
      allowLeave();
      closeScreen();
    }
  };

  return { formik, confirmDeletion };
};
