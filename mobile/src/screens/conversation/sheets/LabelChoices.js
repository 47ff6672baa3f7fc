import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import InlineError from '../../../components/shared/InlineError';
import { ChoiceRow } from '../../../components/Row';
import { useTexts } from '../../../i18n/texts';
import { useSetLabelMutation } from '../../../redux/endpoints/conversations';
import { useLabelsQuery } from '../../../redux/endpoints/labels';
import { space, tones } from '../../../theme/tokens';

export default function LabelChoices({ conversation: { id, labelIds }, onClose }) {
  const { t } = useTexts();
  const { data: labels, error, refetch } = useLabelsQuery();
  const [setLabel, saving] = useSetLabelMutation();

  const footer = (
    <View style={styles.footer}>
      <InlineError error={error ?? saving.error} onRetry={error && refetch} />
      <Button compact kind="plain" label={t('labels.done')} onPress={onClose} />
    </View>
  );
  return (
    <>
      {labels?.length === 0 ? (
        <EmptyState icon={Tag} title={t('labels.empty')} hint={t('labels.askLead')} />
      ) : null}
      {labels?.map(({ id: labelId, name, tone }) => (
        <ChoiceRow
          key={labelId}
          role="checkbox"
          leading={<Icon of={Tag} size={20} color={tones[tone].text} />}
          label={name}
          chosen={labelIds.includes(labelId)}
          onPress={() => setLabel({ id, labelId, isOn: !labelIds.includes(labelId) })}
        />
      ))}
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
