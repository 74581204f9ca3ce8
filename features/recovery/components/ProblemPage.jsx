import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyView from '../../../components/EmptyView';
import PinnedFooter from '../../../components/screen/PinnedFooter';
import ScrollArea from '../../../components/screen/ScrollArea';
import { space } from '../../../constants/theme';

/** A whole page for when the app cannot show its screens: what happened, and the ways forward. */
export default function ProblemPage({ icon, title, line, button, children }) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <ScrollArea contentContainerStyle={styles.content}>
        <EmptyView icon={icon} tone="warning" discSize={96} title={title} line={line} />
        {children}
      </ScrollArea>
      <PinnedFooter>{button}</PinnedFooter>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, padding: space.md },
});
