import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import Icon from '../Icon';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Text from '../Text';
import Sheet from './Sheet';

/**
 * A menu. Each of `choices` has a Row's props and an `onChoose`, and closes the sheet when chosen.
 * Choices that say whether they are selected are radio buttons.
 */
export default function ChoiceSheet({ title, message, choices, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {message ? (
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      <RowGroup>
        {choices.map(({ onChoose, isSelected, ...row }, index) => (
          <Row
            key={index}
            {...row}
            {...(isSelected !== undefined && { role: 'radio', state: { checked: isSelected } })}
            trailing={isSelected ? <Icon icon={Check} tone="primary" strokeWidth={2.5} /> : null}
            onPress={() => {
              onClose();
              onChoose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.xs },
});
