import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import Row from './Row';

/** The whole row is the switch, so there is one large target and one stop for a screen reader. */
export default function SwitchRow({ isOn, onChange, ...row }) {
  return (
    <Row
      {...row}
      role="switch"
      state={{ checked: isOn }}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
