import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import Chip from './Chip';
import Field from './Field';

/** One choice among `options`, each `{ value, label }`. Any children follow the last chip. */
export default function ChipsField({ options, value, onChange, children, ...field }) {
  return (
    <Field {...field}>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
