import Avatar from './Avatar';

export default function AgentAvatar({ agent, size = 32 }) {
  return <Avatar name={agent.displayName} photo={agent.avatarUrl} size={size} />;
}
