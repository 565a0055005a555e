import SearchX from 'lucide-react-native/icons/search-x';
import type { JSX, PropsWithChildren } from 'react';
import IconCircle from '../icons/IconCircle';
import EmptyState from './EmptyState';

interface NoMatchesStateProps extends PropsWithChildren {
  message?: string;
}

export default function NoMatchesState({
  message = 'Try part of a name, or a roll number.',
  children,
}: NoMatchesStateProps): JSX.Element {
  return (
    <EmptyState
      illustration={<IconCircle icon={SearchX} />}
      title="No matches"
      message={message}
    >
      {children}
    </EmptyState>
  );
}
