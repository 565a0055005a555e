import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type JSX } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  DetailsText,
  HighlightedText,
  PressableSurface,
  ThemedIcon,
  ThemedText,
} from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import { selectEnrolledCount } from '../../redux';
import type { SearchMatch } from '../../services/search/types';
import { ROW_STYLE, SPACING } from '../../themes';
import type { ClassGroup } from '../../types/entities';
import { formatCount, joinDetails } from '../../utils/text-utils';

interface ClassResultProps {
  match: SearchMatch<ClassGroup>;
}

function ClassResult({
  match: { item, spans },
}: ClassResultProps): JSX.Element {
  const { id: classId, name, note, archived } = item;
  const navigation = useNavigation();
  const studentCountLabel = useStoreSelector(state =>
    formatCount(selectEnrolledCount(state, classId), 'student'),
  );

  function openClass(): void {
    Keyboard.dismiss();
    navigation.navigate('ClassDetail', { classId });
  }

  return (
    <PressableSurface
      aria-label={joinDetails(
        name,
        note,
        studentCountLabel,
        archived && 'Archived',
      )}
      onPress={openClass}
    >
      <Card style={styles.card}>
        <ThemedIcon icon={BookOpen} color="successText" />
        <View style={styles.texts}>
          <ThemedText variant="label" numberOfLines={2}>
            <HighlightedText text={name} fieldName="name" spans={spans} />
          </ThemedText>
          <DetailsText
            spans={spans}
            details={[
              { text: note, fieldName: 'note' },
              { text: studentCountLabel },
            ]}
          />
          {archived && (
            <View style={styles.status}>
              <Badge label="Archived" tone="warning" />
            </View>
          )}
        </View>
        <ThemedIcon icon={ChevronRight} color="textSecondary" size={20} />
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    ...ROW_STYLE,
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-start', marginTop: SPACING.xs },
});

export default memo(ClassResult);
