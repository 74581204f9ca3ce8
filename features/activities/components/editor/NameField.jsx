import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../../../components/forms/Chip';
import TextField from '../../../../components/forms/TextField';
import Note from '../../../../components/Note';
import { space } from '../../../../constants/theme';
import { findNamesake, suggestNames } from '../../../../domain/activityNames';
import { memberOf } from '../../../../domain/household';
import { useHousehold } from '../../../../hooks/useCore';

export default function NameField({ form: { draft, change, problems }, activity, onDone }) {
  const { t } = useTranslation();
  const household = useHousehold();
  const namesake = findNamesake(household, { ...draft, id: activity?.id });
  const commonNames = Object.values(t('commonActivities', { returnObjects: true }));
  const suggestions = activity ? [] : suggestNames(household, draft, commonNames);

  function accept(name) {
    change({ name });
    onDone();
  }

  return (
    <View style={styles.field}>
      <TextField
        autoFocus={!activity}
        label={t('common.name')}
        value={draft.name}
        problem={problems.name}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(name) => change({ name })}
        onSubmitEditing={onDone}
      />
      {namesake && (
        <Note icon={Copy} tone="warning" accessibilityLiveRegion="polite">
          {t('editor.namesake', {
            member: memberOf(household, namesake).name,
            activity: namesake.name,
          })}
        </Note>
      )}
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.edgeToEdge}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => accept(name)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  edgeToEdge: { marginHorizontal: -space.md },
  suggestions: { gap: space.sm, paddingHorizontal: space.md },
});
