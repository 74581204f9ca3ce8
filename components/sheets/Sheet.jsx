import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import SheetFrame from './SheetFrame';
import SheetPortal from './SheetPortal';

/** A sheet is open for as long as it is rendered. One with text fields is a FormSheet. */
export default function Sheet(props) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <SheetPortal>
      <SheetFrame {...props} />
    </SheetPortal>
  );
}
