import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { ThemedText } from '../../components';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { usePalette } from '../../hooks/usePalette';
import { formatPercent } from '../../services/sessions/statistics-format-service';
import {
  calculatePercent,
  getAttendanceTone,
} from '../../services/sessions/statistics-service';
import { formatDayFraction } from '../../services/students/student-format-service';
import { MAX_FIXED_FONT_SCALE, SPACING, TONE_COLORS } from '../../themes';
import type { AttendanceCounts } from '../../types/entities';

const DIAMETER = 144;
const STROKE_WIDTH = 12;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FILL_KEYFRAMES = { from: { strokeDashoffset: CIRCUMFERENCE } };
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface AttendanceRingProps {
  counts: AttendanceCounts;
}

export default function AttendanceRing({
  counts,
}: AttendanceRingProps): JSX.Element {
  const palette = usePalette();
  const animationDuration = useAnimationDuration();
  const { fontScale } = useWindowDimensions();
  const size = DIAMETER * Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  const { accent, surface } = TONE_COLORS[getAttendanceTone(counts)];
  const percent = calculatePercent(counts) ?? 0;

  return (
    <View accessible style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
          <Circle {...CIRCLE_PROPS} stroke={palette[surface]} />
          {percent > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={palette[accent]}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              strokeDashoffset={CIRCUMFERENCE * (1 - percent / 100)}
              animatedProps={{
                animationName: FILL_KEYFRAMES,
                animationDuration,
              }}
            />
          )}
        </Svg>
      </View>
      <ThemedText
        variant="display"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formatPercent(counts)}
      </ThemedText>
      <ThemedText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {counts.marked > 0 ? formatDayFraction(counts) : 'Not marked yet'}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    marginVertical: SPACING.xs,
  },
  // An SVG circle starts at its rightmost point, and the arc starts at the top.
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
