import Tag from 'lucide-react-native/icons/tag';
import { labelFields, labelTones } from '../../../../rules/labels.js';
import ChoiceField from '../../components/ChoiceField';
import Icon from '../../components/Icon';
import TextField from '../../components/TextField';
import { useTexts } from '../../i18n/texts';
import {
  useDeleteLabelMutation,
  useLabelsQuery,
  useSaveLabelMutation,
} from '../../redux/endpoints/labels';
import { tones } from '../../theme/tokens';
import SharedListScreen from '../settings/SharedListScreen';

function LabelFields({ control }) {
  const { t } = useTexts();
  return (
    <>
      <TextField control={control} name="name" label={t('labels.name')} />
      <ChoiceField
        control={control}
        name="tone"
        label={t('labels.tone')}
        values={labelTones}
        labelOf={(tone) => t(`labels.tones.${tone}`)}
      />
    </>
  );
}

const labels = {
  texts: 'labels',
  icon: Tag,
  blank: { name: '', tone: labelTones[0] },
  schema: labelFields,
  Fields: LabelFields,
  useSave: useSaveLabelMutation,
  useDelete: useDeleteLabelMutation,
  rowOf: ({ name, tone }) => ({
    label: name,
    leading: <Icon of={Tag} size={20} color={tones[tone].text} />,
  }),
};

export default function LabelsScreen() {
  return <SharedListScreen {...labels} query={useLabelsQuery()} />;
}
