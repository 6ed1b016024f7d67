import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card, Footnote, RadioGroup, Screen } from '../../components';
import { useServices } from '../../context/ServicesProvider';
import { SUPPORTED_LANGUAGES, getSupportedLanguage } from '../../i18n';
import {
  languageOverrideChanged,
  selectLanguageOverride,
} from '../../redux/deviceSlice';

const LanguageScreen = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { device } = useServices();
  const languageOverride = useSelector(selectLanguageOverride);
  const deviceLanguage = getSupportedLanguage(device.getLocale());

  const options = [
    {
      value: null,
      icon: 'cellphone',
      label: t('language.followDevice'),
      description: t(`common:languages.${deviceLanguage}`),
    },
    ...SUPPORTED_LANGUAGES.map(language => ({
      value: language,
      icon: 'translate',
      label: t(`common:languages.${language}`),
    })),
  ];

  return (
    <Screen title={t('routes.Language')}>
      <Card>
        <RadioGroup
          label={t('routes.Language')}
          options={options}
          value={languageOverride}
          onChange={language => dispatch(languageOverrideChanged(language))}
        />
      </Card>
      <Footnote>{t('language.emailHint')}</Footnote>
    </Screen>
  );
};

export default LanguageScreen;
