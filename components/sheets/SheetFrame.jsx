import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/theme';
import { useLayers } from '../../hooks/useLayers';
import IconButton from '../IconButton';
import PinnedFooter from '../screen/PinnedFooter';
import ScrollArea from '../screen/ScrollArea';
import Text from '../Text';

const RISE_DISTANCE = 120;
const RISE_MS = 180;

/** Lists this sheet as open, and says whether a later one lies over it. */
function useIsCovered() {
  const id = useId();
  const addSheet = useLayers((layers) => layers.addSheet);
  const removeSheet = useLayers((layers) => layers.removeSheet);
  useEffect(() => {
    addSheet(id);
    return () => removeSheet(id);
  }, [id, addSheet, removeSheet]);
  return useLayers(({ sheetIds }) => sheetIds.slice(0, -1).includes(id));
}

function useRise() {
  const motion = useTheme().animation.scale;
  const [translateY] = useState(() => new Animated.Value(RISE_DISTANCE * motion));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: RISE_MS, useNativeDriver: true }).start();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

export default function SheetFrame({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const isCovered = useIsCovered();
  const rise = useRise();
  // A number, because on iOS Paper wraps the sheet in a view that `flexShrink` does not reach.
  const [room, setRoom] = useState(useSafeAreaFrame().height);
  const maxHeight = room - useSafeAreaInsets().top - space.md;

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.fromBottom}
        contentContainerStyle={[
          styles.sheet,
          { maxHeight, backgroundColor: palette.page, borderColor: palette.hairline },
          rise,
        ]}
      >
        <View style={[styles.handle, { backgroundColor: palette.outline }]} />
        <View style={styles.heading}>
          <Text variant="title" accessibilityRole="header" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollArea style={styles.body} contentContainerStyle={styles.content}>
          {children}
        </ScrollArea>
        <PinnedFooter>{footer}</PinnedFooter>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  fromBottom: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    opacity: 0.5,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
});
