import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { fold } from '../../../../../rules/search.js';
import { firstCodePoints } from '../../../../../rules/text.js';
import EmptyState from '../../../components/EmptyState';
import InlineError from '../../../components/shared/InlineError';
import Row from '../../../components/Row';
import SearchBox from '../../../components/SearchBox';
import SkeletonRows from '../../../components/SkeletonRows';
import { useTexts } from '../../../i18n/texts';
import { selectIsOffline } from '../../../redux/connection';
import { useTemplatesQuery } from '../../../redux/endpoints/templates';
import { space } from '../../../theme/tokens';
import { kindIcons } from '../kinds';
import TemplateForm from './TemplateForm';
import { inWords, withBlanks } from './templateWords';
import WritingSheet from './WritingSheet';

const FEW = 6;
const SHOWN_LENGTH = 140;

const keyOf = ({ name, language }) => `${inWords(name)} · ${language}`;

function TemplateList({ accountId, onChoose }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const { data, error, refetch } = useTemplatesQuery(accountId, { refetchOnMountOrArgChange: 60 });
  const [search, setSearch] = useState('');
  const nothing = (title, hint) => <EmptyState icon={LayoutTemplate} title={title} hint={hint} />;

  if (!data && isOffline) return nothing(t('templates.offline'));
  if (!data && error) return <InlineError error={error} onRetry={refetch} style={styles.error} />;
  if (!data) return <SkeletonRows count={3} />;
  if (data.length === 0) return nothing(t('templates.none'), t('templates.noneHint'));

  const found = data.filter((template) =>
    fold(`${keyOf(template)} ${template.text}`).includes(fold(inWords(search)).trim()),
  );
  return (
    <>
      {data.length > FEW ? (
        <SearchBox label={t('templates.search')} value={search} onChange={setSearch} />
      ) : null}
      {found.length === 0 ? nothing(t('common.noResults')) : null}
      {found.map((template) => {
        const text = withBlanks(t, template).replace(/\s+/g, ' ');
        const start = firstCodePoints(text, SHOWN_LENGTH);
        return (
          <Row
            key={keyOf(template)}
            opens
            icon={kindIcons[template.header ?? 'template']}
            label={keyOf(template)}
            detail={start === text ? start : `${start}…`}
            onPress={() => onChoose(template)}
          />
        );
      })}
    </>
  );
}

/** The list of an account's approved templates, then the chosen one's form. */
export function TemplateSteps({ accountId, ...form }) {
  const [template, setTemplate] = useState(null);
  const [isListing, setIsListing] = useState(true);

  function choose(chosen) {
    setTemplate(chosen);
    setIsListing(false);
  }

  return (
    <>
      {isListing ? <TemplateList accountId={accountId} onChoose={choose} /> : null}
      {template ? (
        // Only hidden behind the list, so that coming back to it finds what was typed.
        <View key={keyOf(template)} style={isListing && styles.hidden}>
          <TemplateForm {...form} template={template} onBack={() => setIsListing(true)} />
        </View>
      ) : null}
    </>
  );
}

/**
 * Picks and fills a WhatsApp template, then calls `onSend({name, language, values}, filledText, file)`.
 * It stays open until its owner stops rendering it, showing `busy` and `error` meanwhile.
 */
export default function TemplatePicker({ onClose, ...steps }) {
  const { t } = useTexts();
  return (
    <WritingSheet title={t('attach.template')} onClose={onClose}>
      <TemplateSteps {...steps} />
    </WritingSheet>
  );
}

const styles = StyleSheet.create({ error: { margin: space.lg }, hidden: { display: 'none' } });
