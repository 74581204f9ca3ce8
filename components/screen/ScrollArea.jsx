import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves the field's label in view above it.
const ROOM_ABOVE_FIELD = 40;

/** A scroll view that brings the focused field back into view when the keyboard shrinks it. */
export default function ScrollArea({ ref, ...props }) {
  const scrollView = useRef(null);
  const offset = useRef(0);
  const height = useRef(0);
  useImperativeHandle(ref, () => scrollView.current);

  function revealFocusedField() {
    if (!Keyboard.isVisible()) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(scrollView.current.getInnerViewRef(), (x, top, width, fieldHeight) => {
      const isCovered = top + fieldHeight > offset.current + height.current;
      if (isCovered) scrollView.current.scrollTo({ y: top - ROOM_ABOVE_FIELD });
    });
  }

  // iOS shrinks the view before it reports the keyboard and Android after, so both are watched.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        height.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
      {...props}
    />
  );
}
