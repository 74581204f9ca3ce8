import { useState } from 'react';
import Row from '../../../components/Row';
import ChoiceSheet from '../../../components/sheets/ChoiceSheet';

/** A setting with a few `options`. `describe` gives an option's name. */
export default function ChoiceRow({ icon, label, options, describe, value, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const choices = options.map((option) => ({
    label: describe(option),
    isSelected: option === value,
    onChoose: () => onChange(option),
  }));

  return (
    <>
      <Row icon={icon} label={label} value={describe(value)} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ChoiceSheet title={label} choices={choices} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
