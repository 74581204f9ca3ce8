import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useHasOpenSheet } from '../hooks/useLayers';
import { usePalette } from '../hooks/usePalette';
import Toast from './Toast';

function BehindSheets({ children }) {
  return (
    <View aria-hidden={useHasOpenSheet()} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

/**
 * The screens, their sheets and the toast, all kept above the keyboard. Neither platform resizes
 * an edge-to-edge app for it. The portal host is here so that sheets see every provider.
 */
export default function Stage({ children }) {
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <View style={styles.fill}>
        <View style={styles.fill}>
          <Portal.Host>
            <BehindSheets>{children}</BehindSheets>
          </Portal.Host>
        </View>
        <Toast />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
