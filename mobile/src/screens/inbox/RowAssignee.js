import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AgentAvatar from '../../components/AgentAvatar';
import AppText from '../../components/AppText';
import { initialsOf } from '../../i18n/initials';
import { selectAgentsQuery } from '../../redux/endpoints/agents';

const wordsOf = ({ displayName }) => displayName.split(/\s+/);

/** The first or last word of an agent's name if no colleague's has it, or else all of the name. */
export function selectShortName(state, agent) {
  if (!agent) return null;
  const others = (selectAgentsQuery(state).data ?? []).filter(
    ({ id, disabled }) => id !== agent.id && !disabled,
  );
  const isOwn = (word) => others.every((other) => !wordsOf(other).includes(word));
  return [wordsOf(agent)[0], wordsOf(agent).at(-1)].find(isOwn) ?? agent.displayName;
}

const sharesInitial = (state, agent) =>
  selectAgentsQuery(state).data?.some(
    ({ id, disabled, displayName }) =>
      id !== agent.id &&
      !disabled &&
      initialsOf(displayName, 1) === initialsOf(agent.displayName, 1),
  );

/** A row's small avatar holds one letter, so a name goes beside it when a colleague has that too. */
export default function RowAssignee({ agent }) {
  const name = useSelector((state) => sharesInitial(state, agent) && selectShortName(state, agent));
  return (
    <>
      <AgentAvatar agent={agent} size={20} />
      {name ? (
        <AppText variant="caption" color="muted" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: 90 } });
