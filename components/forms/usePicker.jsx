import { useState } from 'react';
import { FIRST_DAY, LAST_DAY } from '../../constants/limits';
import { PLAIN_MONDAY, toDate, toDay, toTime } from '../../domain/days';
import { useServices } from '../../hooks/useCore';
import { useFormat } from '../../hooks/useFormat';
import PickerSheet from './PickerSheet';

function optionsFor({ mode, value, lastDay = LAST_DAY, onPick }) {
  if (mode === 'time') {
    return { mode, value: toDate(PLAIN_MONDAY, value), onPick: (date) => onPick(toTime(date)) };
  }
  return {
    mode,
    value: toDate(value),
    minimumDate: toDate(FIRST_DAY, '00:00'),
    maximumDate: toDate(lastDay, '23:59'),
    onPick: (date) => onPick(toDay(date)),
  };
}

/**
 * The phone's picker for a day or a time, each as the domain's text. `mode` is date or time.
 * Call `openPicker`, and render `pickerSheet` for the phones that have no dialog of their own.
 */
export function usePicker({ title, ...request }) {
  const { openDialog } = useServices().datePicker;
  const { uses24HourClock } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    if (openDialog) openDialog({ ...optionsFor(request), is24Hour: uses24HourClock });
    else setIsOpen(true);
  }

  const pickerSheet = isOpen && (
    <PickerSheet title={title} onClose={() => setIsOpen(false)} {...optionsFor(request)} />
  );
  return { openPicker, pickerSheet };
}
