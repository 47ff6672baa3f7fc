import { TextInput } from 'react-native';

/** A text box that grows with its text. On a phone's keyboard, Return starts a new line. */
export default function GrowingInput({ onKey: _onKey, ...input }) {
  return <TextInput multiline textAlignVertical="center" {...input} />;
}
