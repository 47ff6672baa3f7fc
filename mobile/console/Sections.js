import { useNavigation, useRoute } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../src/hooks/useIsWide';
import { useTexts } from '../src/i18n/texts';
import { colors } from '../src/theme/tokens';
import AuditLog from './audit/AuditLog';
import Channels from './channels/Channels';
import Customers from './customers/Customers';
import Organization from './organization/Organization';
import Page from './parts/Page';
import SectionBar from './parts/SectionBar';
import Team from './team/Team';

const SECTIONS = [
  { name: 'team', icon: UserCog, Content: Team },
  { name: 'channels', icon: Plug, Content: Channels },
  { name: 'customers', icon: Users, Content: Customers },
  { name: 'audit', icon: ScrollText, Content: AuditLog },
  { name: 'organization', icon: Store, Content: Organization },
];

export default function Sections() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const wanted = useRoute().params?.section;
  const { name, Content } = SECTIONS.find((section) => section.name === wanted) ?? SECTIONS[0];

  return (
    <View style={[styles.page, isWide ? styles.beside : styles.above]}>
      <SectionBar
        sections={SECTIONS}
        current={name}
        isWide={isWide}
        onChoose={(section) => navigation.setParams({ section })}
      />
      <Page key={name} title={t(`console.sections.${name}`)} subtitle={t(`console.about.${name}`)}>
        <Content />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  beside: { flexDirection: 'row' },
  above: { flexDirection: 'column-reverse' },
});
