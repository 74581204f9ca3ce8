import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTab } from '../../constants/tabs';
import Header from './Header';
import PinnedFooter from './PinnedFooter';
import TabBar from './TabBar';
import WayBack from './WayBack';

/** The frame of every route: a header, and at the foot the tab bar or else a pinned `footer`. */
export default function Screen({ title, action, onBack, footer, children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { top, left, right } = useSafeAreaInsets();
  const goBack = isTab(route.name) ? null : (onBack ?? (() => navigation.goBack()));

  const frame = (
    <View
      collapsable={false}
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Header title={title} onBack={goBack} action={action} />
      {children}
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : <TabBar />}
    </View>
  );
  return goBack ? <WayBack onBack={goBack}>{frame}</WayBack> : frame;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
