import { find } from 'linkifyjs';
import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import AppText from '../../components/AppText';
import { colors } from '../../theme/tokens';
import { isSafeLink, useOpenLink } from './useOpenLink';

// Every address has a dot or a colon inside it. Most messages have neither, and the search is slow.
const MAY_HOLD_LINK = /\S[.:]\S/;

function piecesOf(text) {
  if (!MAY_HOLD_LINK.test(text)) return [{ words: text }];
  const pieces = [];
  let at = 0;
  for (const { start, end, href } of find(text, { defaultProtocol: 'https' })) {
    if (!isSafeLink(href)) continue;
    pieces.push({ words: text.slice(at, start) }, { words: text.slice(start, end), href });
    at = end;
  }
  return [...pieces, { words: text.slice(at) }];
}

function Link({ words, href, color, onLongPress }) {
  const open = useOpenLink();

  function follow(event) {
    // In a browser this is a real link, which would replace the app.
    event?.preventDefault();
    open(href);
  }

  return (
    <Text
      role="link"
      href={href}
      onPress={follow}
      onLongPress={onLongPress}
      style={[styles.link, { color: colors[color] }]}
    >
      {words}
    </Text>
  );
}

/** Text whose web and e-mail addresses open. Other props are `AppText`'s. */
export default function LinkedText({ text, linkColor = 'accent', onLongPress, ...props }) {
  const pieces = useMemo(() => piecesOf(text), [text]);

  return (
    <AppText {...props}>
      {pieces.map((piece, at) =>
        piece.href ? (
          <Link key={at} {...piece} color={linkColor} onLongPress={onLongPress} />
        ) : (
          piece.words
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
