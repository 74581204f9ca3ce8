import { toDate, toDay, toTime } from '../../domain/days';

function Inline({ mode, value, scheme, onPick }) {
  const isTime = mode === 'time';

  function pick({ target }) {
    if (target.value) onPick(isTime ? toDate(toDay(value), target.value) : toDate(target.value));
  }

  return (
    <input
      type={mode}
      aria-label="Picker"
      defaultValue={isTime ? toTime(value) : toDay(value)}
      onChange={pick}
      style={{ colorScheme: scheme, fontSize: 22, padding: 16 }}
    />
  );
}

/** For the parts of a phone that a browser does not have. */
export const browserStandIns = {
  datePicker: { Inline },
  systemSettings: { open: async () => window.alert('Set the permission in the dev panel.') },
  systemTheme: { setChoice() {}, setBackground() {} },
};
