import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useTexts } from '../../i18n/texts';
import { background } from '../../push/background';
import { pushGateway } from '../../push/pushGateway';
import { pushDeviceChanged, selectPushDevice } from '../../redux/pushDevice';
import { selectMe } from '../../redux/session';

/** Once on each phone: the system's question about notifications, then Android's "Stay connected". */
export default function FirstSignIn() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const wantsPush = useSelector((state) => Boolean(selectMe(state)?.pushEnabled));
  const { wasAsked, staysConnected } = useSelector(selectPushDevice);
  const answer = (isOn) => () => dispatch(pushDeviceChanged({ staysConnected: isOn }));

  useEffect(() => {
    if (!wantsPush || wasAsked) return;
    pushGateway
      .askPermission()
      .then(pushGateway.permission)
      .then((permission) => {
        const refused = permission !== 'granted' && { staysConnected: false };
        dispatch(pushDeviceChanged({ wasAsked: true, ...refused }));
      });
  }, [wantsPush, wasAsked, dispatch]);

  if (!wantsPush || !wasAsked || staysConnected !== null || !background.canStayConnected)
    return null;
  return (
    <ConfirmDialog
      title={t('push.stay.question')}
      text={t('push.stay.explanation')}
      confirmLabel={t('push.stay.accept')}
      cancelLabel={t('push.notNow')}
      onConfirm={answer(true)}
      onCancel={answer(false)}
    />
  );
}
