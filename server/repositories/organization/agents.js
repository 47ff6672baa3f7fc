import { defaultNotificationSettings } from '../../../rules/notifications.js';
import { fromJson, newId, rowWhere, updateVersioned } from '../rows.js';

export default function agents(scope) {
  const { db, orgId, now } = scope;
  const all = () => db.selectFrom('agents').selectAll().where('orgId', '=', orgId);

  return {
    get: (id) => rowWhere(scope, 'agents', { id }),
    byEmail: (email) => all().where('email', '=', email).executeTakeFirst(),
    list: () => all().orderBy('id').execute(),

    add: (agent) =>
      db
        .insertInto('agents')
        .values({ ...agent, id: newId(), orgId, pushEnabled: 1, createdAt: now, version: 1 })
        .returningAll()
        .executeTakeFirst(),

    update: (agent, changes) => updateVersioned(scope, 'agents', agent, changes),

    view: (agent) => ({
      id: agent.id,
      orgId: agent.orgId,
      displayName: agent.displayName,
      email: agent.email,
      role: agent.role,
      isAdmin: Boolean(agent.isAdmin),
      avatarUrl: agent.photoId && `/photos/${agent.photoId}`,
      pushEnabled: Boolean(agent.pushEnabled),
      notifications: { ...defaultNotificationSettings, ...fromJson(agent.notifications) },
      hasTelegramAlerts: Boolean(agent.hasTelegramAlerts),
      away: Boolean(agent.away),
      disabled: agent.disabledAt !== null,
      version: agent.version,
    }),
  };
}
