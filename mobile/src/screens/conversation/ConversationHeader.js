import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../../rules/channels.js';
import Header from '../../components/Header';
import { useAgent } from '../../hooks/useAgent';
import { colors } from '../../theme/tokens';

export default function ConversationHeader({ conversation }) {
  const { t } = useTranslation();
  const assignee = useAgent(conversation?.assigneeId);
  const owner = assignee
    ? t('inbox.assignedTo', { name: assignee.displayName })
    : t('inbox.views.unassigned');

  return (
    <View style={styles.header}>
      <Header
        back
        title={conversation?.customer.name}
        subtitle={conversation && `${channelLimits[conversation.channel].label} · ${owner}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
