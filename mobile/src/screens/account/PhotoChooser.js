import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import InlineError from '../../components/shared/InlineError';
import { choosePortrait } from '../../device/portrait';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { changeProfile } from '../../redux/endpoints/account';
import { space } from '../../theme/tokens';

/** A chosen photo is saved at once. */
export default function PhotoChooser({ me }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [{ error, isBusy }, setProgress] = useState({});

  const fail = (problem) => setProgress({ error: problem });

  function save(method, data) {
    setProgress({ isBusy: true });
    dispatch(changeProfile({ method, url: '/me/photo', data })).then(() => setProgress({}), fail);
  }

  const choose = () => choosePortrait().then((base64) => base64 && save('PUT', { base64 }), fail);

  return (
    <>
      <View style={styles.chooser}>
        <Avatar name={me.displayName} photo={me.avatarUrl} size={120} ring />
        <View style={styles.actions}>
          <Button
            kind="link"
            icon={Camera}
            label={t('account.choosePhoto')}
            busy={isBusy}
            disabled={isOffline}
            onPress={choose}
          />
          {me.avatarUrl ? (
            <Button
              kind="link"
              icon={Trash}
              label={t('account.removePhoto')}
              disabled={isBusy || isOffline}
              onPress={() => save('DELETE')}
            />
          ) : null}
        </View>
      </View>
      <InlineError error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  chooser: { alignItems: 'center', gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
