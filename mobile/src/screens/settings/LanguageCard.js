import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import { ChoiceRow } from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { languageChosen, selectChosenLanguage } from '../../redux/language';

// Each in its own words, so that it can be found from any other.
const NAMES = { en: 'English', vi: 'Tiếng Việt' };

export default function LanguageCard() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const chosen = useSelector(selectChosenLanguage);

  return (
    <Card title={t('language.title')}>
      <View role="radiogroup" aria-label={t('language.title')}>
        {[[null, t('language.device')], ...Object.entries(NAMES)].map(([code, label]) => (
          <ChoiceRow
            key={String(code)}
            label={label}
            chosen={code === chosen}
            onPress={() => dispatch(languageChosen(code))}
          />
        ))}
      </View>
    </Card>
  );
}
