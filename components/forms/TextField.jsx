import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, size } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import Field from './Field';

export default function TextField({ label, problem, hint, style, ...input }) {
  const palette = usePalette();
  return (
    <Field label={label} problem={problem} hint={hint} style={style}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(problem)}
        // The number pads on iOS have no way to close without one.
        returnKeyType={input.multiline ? 'default' : 'done'}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        style={[!input.multiline && styles.oneLine, { backgroundColor: palette.surface }]}
        contentStyle={input.multiline && styles.severalLines}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  oneLine: { height: size.input },
  severalLines: { minHeight: size.input * 2 },
});
