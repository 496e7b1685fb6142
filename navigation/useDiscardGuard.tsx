import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import DiscardSheet from '../components/DiscardSheet';
import { useStack } from './routes';

/** Asks before a form's changes are lost. Render `question`, and call `release` once they are saved. */
export function useDiscardGuard(isChanged: boolean) {
  const navigation = useStack();
  const isReleased = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isChanged, ({ data: { action } }) =>
    isReleased.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  return {
    release() {
      isReleased.current = true;
    },
    question: heldAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(heldAction)}
        onClose={() => setHeldAction(null)}
      />
    ),
  };
}
