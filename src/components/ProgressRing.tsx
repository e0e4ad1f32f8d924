// A ring that is filled clockwise from the top, around its children.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppearance } from '../context/AppearanceContext';
import { SECOND_MS } from '../domain/thresholds';
import type { ColorName } from '../theme/palettes';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. The ring takes one second to reach a new value. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({ progress, size, strokeWidth, color, children }: ProgressRingProps) {
  const { palette } = useAppearance();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedProgress = useSharedValue(progress);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, { duration: SECOND_MS, easing: Easing.linear }));
  }, [animatedProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={palette.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={palette[color]}
            strokeDasharray={circumference}
            strokeLinecap="round"
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
