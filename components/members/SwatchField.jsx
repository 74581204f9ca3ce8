import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, swatches } from '../../constants/theme';
import Field from '../forms/Field';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function SwatchField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('members.colour')}>
      <View accessibilityRole="radiogroup" style={styles.swatches}>
        {Object.entries(swatches).map(([name, colour]) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`colours.${name}`)}
            state={{ checked: colour === value }}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour }]}
          >
            {colour === value && <Icon icon={Check} tone="onSwatch" size={24} strokeWidth={3} />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
