import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shelfOf } from '../../../../rules/conversations.js';
import AgentAvatar from '../../components/AgentAvatar';
import { ChipBar } from '../../components/Chips';
import Icon from '../../components/Icon';
import MenuChip from '../../components/MenuChip';
import { statusTones } from '../../components/StatusPill';
import { useAgent } from '../../hooks/useAgent';
import { useLabels } from '../../hooks/useLabels';
import { useTexts } from '../../i18n/texts';
import { space, tones } from '../../theme/tokens';

// With less room than this, as with large text, the three scroll rather than lie under the labels.
const LEAST_WIDTH = 288;

/** Assign, Status and New order, which fit the screen, then the chat's labels. */
function ConversationControls({ conversation, disabled, onOpen }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { id: conversationId, customerId } = conversation;
  const assignee = useAgent(conversation.assigneeId);
  const labels = useLabels(conversation.labelIds);
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.max(width - 2 * space.lg, LEAST_WIDTH * fontScale);
  const shelf = shelfOf(conversation);
  const status = t(`inbox.statuses.${shelf}`);

  return (
    <ChipBar>
      <View style={[styles.controls, { maxWidth }]}>
        <MenuChip
          aria-label={`${t('assign.title')}: ${assignee?.displayName ?? t('inbox.views.unassigned')}`}
          label={assignee?.displayName ?? t('assign.title')}
          leading={
            assignee ? (
              <AgentAvatar agent={assignee} size={20} />
            ) : (
              <Icon of={UserRound} size={15} />
            )
          }
          disabled={disabled}
          onPress={() => onOpen('assign')}
          style={styles.assignee}
        />
        <MenuChip
          aria-label={`${t('status.title')}: ${status}`}
          label={status}
          tone={statusTones[shelf]}
          disabled={disabled}
          onPress={() => onOpen('status')}
        />
        <MenuChip
          label={t('conversation.newOrder')}
          leading={<Icon of={Plus} size={15} color="accent" />}
          ending={null}
          onPress={() => navigation.navigate('OrderEditor', { customerId, conversationId })}
        />
      </View>
      {labels.map(({ id, name, tone }) => (
        <MenuChip
          key={id}
          aria-label={`${t('labels.one')}: ${name}`}
          label={name}
          tone={tone}
          leading={<Icon of={Tag} size={13} color={tones[tone].text} />}
          ending={null}
          disabled={disabled}
          onPress={() => onOpen('labels')}
        />
      ))}
    </ChipBar>
  );
}

export default memo(ConversationControls);

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', columnGap: space.sm },
  assignee: { flexShrink: 1, minWidth: 80 },
});
