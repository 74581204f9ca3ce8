import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Sheet from '../../../components/sheets/Sheet';
import { noticesFor } from '../../../domain/notices';
import { useHousehold, useNow } from '../../../hooks/useCore';
import DecisionCard from './DecisionCard';
import NoticeRow from './NoticeRow';
import { useRoomForCard } from './useRoomForCard';

/** The most pressing notice, with a button that opens them all. */
export default function Notices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = noticesFor(useHousehold(), useNow());
  const { hasRoom, onCardLayout } = useRoomForCard();
  const [showsAll, setShowsAll] = useState(false);

  if (notices.length === 0) {
    // Otherwise the sheet would open by itself with the next notice.
    if (showsAll) setShowsAll(false);
    return null;
  }

  function open({ kind, activity }) {
    setShowsAll(false);
    if (kind === 'catchUp') navigation.navigate('CatchUp');
    else navigation.navigate('ActivityDetail', { activityId: activity.id });
  }

  const [first, ...rest] = notices;
  const more = rest.length > 0 && (
    <Button
      small
      kind="plain"
      label={t('notices.more', { count: rest.length })}
      onPress={() => setShowsAll(true)}
    />
  );

  return (
    <>
      {first.kind === 'decision' && hasRoom ? (
        <View onLayout={onCardLayout}>
          <DecisionCard notice={first} onOpen={open} more={more} />
        </View>
      ) : (
        <NoticeRow notice={first} onOpen={open} more={more} />
      )}
      {showsAll && (
        <Sheet title={t('notices.title')} onClose={() => setShowsAll(false)}>
          {notices.map((notice) =>
            notice.kind === 'decision' ? (
              <DecisionCard key={notice.key} notice={notice} onOpen={open} />
            ) : (
              <NoticeRow key={notice.key} notice={notice} onOpen={open} inFull />
            ),
          )}
        </Sheet>
      )}
    </>
  );
}
