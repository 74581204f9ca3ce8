import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PickerField from '../../../../components/forms/PickerField';
import TextField from '../../../../components/forms/TextField';
import IconButton from '../../../../components/IconButton';
import { space } from '../../../../constants/theme';
import WeekdayToggles from './WeekdayToggles';

const FIELD_WIDTH = 136;

/** One start time and duration, and the weekdays that share them. */
export default function WeeklyTime({ time, onChange, onRemove }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const field = [styles.field, { flexBasis: FIELD_WIDTH * fontScale }];

  return (
    <View style={styles.time}>
      <WeekdayToggles value={time.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
      {(time.weekdays.length > 0 || onRemove) && (
        <View style={styles.fields}>
          <PickerField
            mode="time"
            label={t('editor.startTime')}
            value={time.startTime}
            style={field}
            onChange={(startTime) => onChange({ startTime })}
          />
          <TextField
            selectTextOnFocus
            keyboardType="number-pad"
            label={t('editor.duration')}
            value={time.duration}
            style={field}
            onChangeText={(duration) => onChange({ duration })}
          />
          {onRemove && <IconButton icon={X} label={t('editor.removeTime')} onPress={onRemove} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { gap: space.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
