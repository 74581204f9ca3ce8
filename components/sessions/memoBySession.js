import { memo } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

function isSameRow({ session, ...props }, { session: nextSession, ...nextProps }) {
  return shallow(session, nextSession) && shallow(props, nextProps);
}

/** Sessions are worked out afresh after every change, so a row compares its own by value. */
export const memoBySession = (SessionComponent) => memo(SessionComponent, isSameRow);
