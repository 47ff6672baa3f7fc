import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import AppText from '../AppText';
import Button from '../Button';

/** A button for what needs the server: offline it is disabled, under a note that says why. */
export default function OnlineButton(props) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  return (
    <>
      {isOffline ? (
        <AppText variant="small" color="muted" centered>
          {t('editor.needsConnection')}
        </AppText>
      ) : null}
      <Button {...props} disabled={isOffline || props.disabled} />
    </>
  );
}
