import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionChoices } from '../../../components/sessions/useSessionChoices';

/** A session's choices on the Dashboard, where they also lead to its activity. */
export function useRowChoices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choicesFor = useSessionChoices();

  return useCallback(
    (session) => [
      ...choicesFor(session),
      {
        label: t('sessions.choices.open'),
        icon: ArrowUpRight,
        onChoose: () => navigation.navigate('ActivityDetail', { activityId: session.activityId }),
      },
    ],
    [t, navigation, choicesFor],
  );
}
