import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useUpdateMeMutation } from '../../api';
import { Card, InfoRow } from '../../components';
import Avatar from '../../components/account/Avatar';
import NameField from '../../components/account/NameField';
import FormScreen from '../../components/form/FormScreen';
import { getSubmitKeyProps } from '../../components/form/returnKeys';
import SubmitButton from '../../components/form/SubmitButton';
import { useApiForm } from '../../hooks/useApiForm';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useFormatters } from '../../hooks/useFormatters';
import { selectUser } from '../../redux/sessionSlice';
import { validateProfile } from '../../utils/accountValidators';

const MONTH_OPTIONS = { month: 'long', year: 'numeric' };

const ProfileScreen = () => {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const user = useSelector(selectUser);
  const [updateMe] = useUpdateMeMutation();
  const { formik } = useApiForm({
    initialValues: { displayName: user.displayName },
    validate: validateProfile,
    save: updateMe,
    onSaved: useCloseWithToast(t('profile.saved')),
  });

  return (
    <FormScreen
      formik={formik}
      title={t('routes.Profile')}
      footer={<SubmitButton title={t('common:actions.save')} />}
    >
      <Avatar
        name={formik.values.displayName.trim() || user.displayName}
        size={88}
        style={styles.avatar}
      />
      <NameField {...getSubmitKeyProps(formik)} />
      <Card>
        <InfoRow
          icon="email-outline"
          title={t('auth:fields.email')}
          subtitle={user.email}
        />
        <InfoRow
          icon="calendar-heart"
          title={t('profile.memberSince')}
          subtitle={formatDate(user.createdAt, MONTH_OPTIONS)}
        />
      </Card>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
});

export default ProfileScreen;
