import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AgentAvatar from '../../components/AgentAvatar';
import AppText from '../../components/AppText';
import { initialsOf } from '../../i18n/initials';
import { selectAgentsQuery } from '../../redux/endpoints/agents';

const wordsOf = ({ displayName }) => displayName.split(/\s+/);
const initialOf = ({ displayName }) => initialsOf(displayName, 1);

// Every row asks at every change to the store, a keystroke in a chat included.
const namingOf = weakMapMemoize((agent, team = []) => {
  const others = team.filter(({ id, disabled }) => id !== agent.id && !disabled);
  const isOwn = (word) => others.every((other) => !wordsOf(other).includes(word));
  return {
    shortName: [wordsOf(agent)[0], wordsOf(agent).at(-1)].find(isOwn) ?? agent.displayName,
    sharesInitial: others.some((other) => initialOf(other) === initialOf(agent)),
  };
});

const selectNaming = (state, agent) => namingOf(agent, selectAgentsQuery(state).data);

/** The first or last word of an agent's name if no colleague's has it, or else all of the name. */
export const selectShortName = (state, agent) => agent && selectNaming(state, agent).shortName;

/** A row's small avatar holds one letter, so a name goes beside it when a colleague has that too. */
export default function RowAssignee({ agent }) {
  const { shortName, sharesInitial } = useSelector((state) => selectNaming(state, agent));
  return (
    <>
      <AgentAvatar agent={agent} size={20} />
      {sharesInitial ? (
        <AppText variant="caption" color="muted" numberOfLines={1} style={styles.name}>
          {shortName}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: 90 } });
