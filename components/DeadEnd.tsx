import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';
import type { Action } from './TextButton';

interface DeadEndProps {
  title: string;
  message: string;
  wayOn: Action;
}

/** Stands in for a screen that can't be shown. It needs no provider, so it can't fail too. */
export default function DeadEnd({ title, message, wayOn }: DeadEndProps) {
  return (
    <ScrollView className="flex-1 bg-page" contentContainerClassName="grow p-5">
      <EmptyState
        glyph={TriangleAlert}
        tint="warning"
        title={title}
        message={message}
      >
        <Button {...wayOn} className="px-8" />
      </EmptyState>
    </ScrollView>
  );
}
