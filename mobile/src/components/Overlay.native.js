import { Modal } from 'react-native';

/** A layer over the whole app, shown for as long as it is rendered. Props are `Modal`'s. */
export default function Overlay(props) {
  return <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />;
}
