import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palettes } from '../../constants/theme';
import { controlsFor } from './controls';

const REFRESH_MS = 500;
const colours = palettes.dark;

const formatTime = (date) => format(date, 'EEE d MMM yyyy HH:mm');

function Control({ label, isOn, run }) {
  return (
    <Pressable accessibilityRole="button" onPress={run} style={[styles.control, isOn && styles.on]}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

function PendingReminders({ notifier }) {
  const pending = [...notifier.pending, ...(notifier.nudge ? [[null, notifier.nudge]] : [])];
  return (
    <>
      <Text style={styles.text}>
        Pending reminders: {notifier.pending.size}. Tap one to open it.
      </Text>
      {pending.map(([activityId, { id, fireAt, body }]) => (
        <Control
          key={id}
          label={`${formatTime(fireAt)}: ${body}`}
          run={() => notifier.open(activityId)}
        />
      ))}
    </>
  );
}

export default function DevPanel({ services, onRelaunch }) {
  const [isOpen, setIsOpen] = useState(false);
  const [now, setNow] = useState(services.clock.now);

  // The stand-ins announce no changes, so the panel just looks again.
  useEffect(() => {
    const timer = setInterval(() => setNow(services.clock.now()), REFRESH_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <SafeAreaView edges={['top']} style={styles.panel}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Dev panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.strip}
      >
        <Text style={styles.text}>
          {isOpen ? 'Hide' : 'Show'} dev panel · {formatTime(now)}
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.body} contentContainerStyle={styles.rows}>
          {Object.entries(controlsFor(services, onRelaunch)).map(([title, controls]) => (
            <View key={title} style={styles.row}>
              <Text style={[styles.text, styles.title]}>{title}</Text>
              {controls.map((control) => (
                <Control key={control.label} {...control} />
              ))}
            </View>
          ))}
          <PendingReminders notifier={services.notifier} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colours.surface },
  strip: { height: 28, alignItems: 'center', justifyContent: 'center' },
  body: { maxHeight: 300 },
  rows: { gap: 6, padding: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  title: { width: 68 },
  text: { color: colours.text, fontSize: 12 },
  control: { padding: 6, borderRadius: 6, borderWidth: 1, borderColor: colours.outline },
  on: { backgroundColor: palettes.light.primary },
});
