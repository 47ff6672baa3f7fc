import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { channelLimits } from '../../../../rules/channels.js';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useTexts } from '../../i18n/texts';
import { useTeamReachQuery } from '../../redux/endpoints/notifications';

/** For leads: who on the team would miss a customer with their phone locked. */
export default function TeamReachRow({ polling }) {
  const { t } = useTexts();
  const { data: team } = useTeamReachQuery(undefined, polling);
  const [isOpen, setIsOpen] = useState(false);
  if (!team) return null;

  const unreached = team.filter(({ by }) => !by);
  const names = unreached.map(({ displayName }) => displayName).slice(0, 3);
  if (unreached.length > names.length) names.push(`+${unreached.length - names.length}`);

  return (
    <>
      <Row
        opens
        icon={Users}
        label={t('alerts.team.title')}
        detail={
          names.length > 0
            ? t('alerts.team.unreached', { names: names.join(', ') })
            : t('alerts.team.all')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={t('alerts.team.title')} onClose={() => setIsOpen(false)}>
          {[...unreached, ...team.filter(({ by }) => by)].map(
            ({ agentId, displayName, by, obstacle }) => (
              <Row
                key={agentId}
                label={displayName}
                detail={
                  by
                    ? (channelLimits[by]?.label ?? t('push.stay.title'))
                    : t(`alerts.team.obstacles.${obstacle}`)
                }
              >
                <Pill
                  tone={by ? 'green' : 'orange'}
                  label={t(by ? 'alerts.team.yes' : 'alerts.team.no')}
                />
              </Row>
            ),
          )}
        </Sheet>
      ) : null}
    </>
  );
}
