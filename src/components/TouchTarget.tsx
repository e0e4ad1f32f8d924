// The base of every control: a thumb-sized target with pressed and disabled states.
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface TouchTargetProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export function TouchTarget({ style, disabled, ...pressableProps }: TouchTargetProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
