import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useToday } from '../../hooks/useCore';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import { usePicker } from './usePicker';

/** A day or a time. An `optional` day may be null, and can be cleared. */
export default function PickerField({
  mode = 'date',
  label,
  value,
  onChange,
  optional = false,
  ...field
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const today = useToday();
  const { openPicker, pickerSheet } = usePicker({
    title: label,
    mode,
    value: value ?? today,
    onPick: onChange,
  });
  const describe = mode === 'time' ? format.time : format.dayAndDate;
  const shown = value ? describe(value) : t('common.notSet');
  const borderColor = field.problem ? palette.error : palette.outline;

  return (
    <Field label={label} {...field}>
      <View style={[styles.box, { borderColor, backgroundColor: palette.surface }]}>
        <Touchable label={`${label}, ${shown}`} onPress={openPicker} style={styles.button}>
          <Icon icon={mode === 'time' ? Clock : Calendar} />
          <Text tone={value ? 'text' : 'muted'} style={styles.value}>
            {shown}
          </Text>
        </Touchable>
        {optional && value ? (
          <IconButton
            icon={X}
            label={t('common.clearField', { field: label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {pickerSheet}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
});
