import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet, View } from 'react-native';
import { showMoney } from '../../../../rules/money.js';
import AppText from '../../components/AppText';
import { mapAddress } from '../../device/maps';
import { useTexts } from '../../i18n/texts';
import { radius, space } from '../../theme/tokens';
import BubbleCard from './BubbleCard';
import { useBubble } from './bubbleContext';
import { kindIcons } from './kinds';
import Remark from './Remark';
import { isSafeLink, useOpenLink } from './useOpenLink';

function Place({ content }) {
  const { t } = useTexts();
  const open = useOpenLink();
  const { name, address, latitude, longitude } = content;
  const title = name || t('message.kinds.location');
  return (
    <BubbleCard
      role="link"
      icon={kindIcons.location}
      title={title}
      detail={address || `${latitude}, ${longitude}`}
      action={t('message.openInMaps')}
      onPress={() => open(mapAddress(content, title))}
    />
  );
}

function Cards({ content: { cards } }) {
  const { t } = useTexts();
  const open = useOpenLink();
  return cards.flatMap(({ name, phones }, at) =>
    (phones.length > 0 ? phones : [null]).map((phone, line) => (
      <BubbleCard
        key={`${at}.${line}`}
        role="link"
        icon={kindIcons.contacts}
        title={name || t('message.kinds.contacts')}
        detail={phone}
        action={phone && t('message.call')}
        onPress={phone && (() => open(`tel:${phone.replace(/[^\d+]/g, '')}`))}
      />
    )),
  );
}

// The platform names the currency, and `Intl` throws on one that is not three letters.
const priceOf = ({ unitPrice, currency }, language) =>
  /^[A-Z]{3}$/i.test(currency) ? showMoney(unitPrice, currency, language) : unitPrice;

function Cart({ content: { items } }) {
  const { t, i18n } = useTexts();
  const { palette } = useBubble();
  return (
    <>
      <BubbleCard
        icon={kindIcons.cart}
        title={t('message.kinds.cart')}
        detail={t('message.items', { count: items.reduce((sum, { qty }) => sum + qty, 0) })}
      />
      <View style={[styles.items, { backgroundColor: palette.inset }]}>
        {items.map((item, at) => (
          <View key={at} style={styles.item}>
            <AppText variant="small" color={palette.color} style={styles.name}>
              {item.name}
            </AppText>
            <AppText variant="small" color={palette.softColor}>
              {`${item.qty} × ${item.unitPrice === null ? '?' : priceOf(item, i18n.language)}`}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

function LinkCard({ icon, title, detail, url }) {
  const open = useOpenLink();
  return (
    <BubbleCard
      role="link"
      icon={icon}
      title={title}
      detail={detail}
      onPress={isSafeLink(url) ? () => open(url) : undefined}
    />
  );
}

function SharedLink({ content: { url, title } }) {
  const { t } = useTexts();
  return (
    <LinkCard
      icon={kindIcons.link}
      title={title || t('message.kinds.link')}
      detail={url}
      url={url}
    />
  );
}

/** The ad or link that brought the customer here. */
export function Referral({ referral: { source, title, url } }) {
  const { t } = useTexts();
  const origin = t([`message.origins.${source}`, 'message.origins.link']);
  return <LinkCard icon={Megaphone} title={origin} detail={title || url} url={url} />;
}

/** Says what kind of message the text under it is. */
function Label({ content: { type, name } }) {
  const { t } = useTexts();
  const { message } = useBubble();
  const text = [t(`message.kinds.${type}`), name].filter(Boolean).join(' · ');
  return <Remark icon={kindIcons[type]} text={text} isAboveText={Boolean(message.text)} />;
}

function Placeholder({ content: { what } }) {
  const { t } = useTexts();
  const text = what ? t('message.unsupportedKind', { what }) : t('message.unsupported');
  return <Remark icon={kindIcons.unsupported} text={text} />;
}

const PARTS = {
  location: Place,
  contacts: Cards,
  cart: Cart,
  link: SharedLink,
  tap: Label,
  template: Label,
  phoneRequest: Label,
};

/** What a message holds besides words and files. */
export default function Content({ content }) {
  const Part = PARTS[content.type] ?? Placeholder;
  return <Part content={content} />;
}

const styles = StyleSheet.create({
  items: { gap: space.xs, margin: space.xs, padding: space.sm, borderRadius: radius.field },
  item: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  name: { flexShrink: 1 },
});
