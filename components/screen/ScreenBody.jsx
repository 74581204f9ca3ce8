import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../constants/theme';
import ScrollArea from './ScrollArea';

/** The part of a screen that scrolls. It ends clear of the tab bar. */
export default function ScreenBody(props) {
  const paddingBottom = useSafeAreaInsets().bottom + size.tabBar + space.xl;
  return (
    <ScrollArea
      style={styles.body}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingTop: space.sm },
});
