import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import AssigneeChoices from '../../components/shared/AssigneeChoices';
import Field from '../../components/Field';
import InlineError from '../../components/shared/InlineError';
import PickerButton from '../../components/PickerButton';
import Sheet from '../../components/Sheet';
import { useTexts } from '../../i18n/texts';
import { useAgentsQuery } from '../../redux/endpoints/agents';

export default function AssigneeField({ control }) {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  const { data: agents = [], error, refetch } = useAgentsQuery();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('task.assignee');
  const name = agents.find(({ id }) => id === field.value)?.displayName ?? '';

  function choose(id) {
    field.onChange(id);
    field.onBlur();
    setIsOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error}>
      <PickerButton label={label} text={name} icon={User} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <InlineError error={error} onRetry={refetch} />
          <AssigneeChoices value={field.value} offers={Boolean} onChange={choose} />
        </Sheet>
      ) : null}
    </Field>
  );
}
