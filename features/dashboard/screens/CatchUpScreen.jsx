import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyView from '../../../components/EmptyView';
import Note from '../../../components/Note';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import { sessionsToCatchUp } from '../../../domain/attendance';
import { familySessionKey } from '../../../domain/records';
import { useHousehold, useNow } from '../../../hooks/useCore';
import CatchUpCard from '../components/CatchUpCard';

export default function CatchUpScreen({ navigation }) {
  const { t } = useTranslation();
  const sessions = sessionsToCatchUp(useHousehold(), useNow());

  return (
    <Screen title={t('catchUp.title')}>
      <ScreenBody>
        {sessions.length > 0 ? (
          <Note>{t('catchUp.explanation')}</Note>
        ) : (
          <EmptyView
            icon={CheckCheck}
            tone="success"
            title={t('catchUp.emptyTitle')}
            line={t('catchUp.emptyLine')}
          >
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyView>
        )}
        {sessions.map((session) => (
          <CatchUpCard key={familySessionKey(session)} session={session} />
        ))}
      </ScreenBody>
    </Screen>
  );
}
