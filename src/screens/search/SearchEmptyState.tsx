import Search from 'lucide-react-native/icons/search';
import type { JSX } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  IconCircle,
  NoMatchesState,
  ScreenScrollView,
} from '../../components';
import { isBlankQuery } from '../../services/search/search-service';

interface SearchEmptyStateProps {
  query: string;
  /** Null when no archived record matches. */
  archivedMatchesButton: JSX.Element | null;
}

export default function SearchEmptyState({
  query,
  archivedMatchesButton,
}: SearchEmptyStateProps): JSX.Element {
  return (
    <ScreenScrollView>
      {/* Top-aligned, so that the state does not move when the keyboard opens. */}
      <View>
        {isBlankQuery(query) ? (
          <EmptyState
            illustration={<IconCircle icon={Search} tone="success" />}
            title="Find a class or student"
            message="Type part of a name or a roll number. The spelling doesn’t have to be exact."
          />
        ) : (
          <NoMatchesState
            message={
              archivedMatchesButton
                ? 'Nothing was found in your active classes.'
                : undefined
            }
          >
            {archivedMatchesButton}
          </NoMatchesState>
        )}
      </View>
    </ScreenScrollView>
  );
}
