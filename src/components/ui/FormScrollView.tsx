import { useImperativeHandle, useRef, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme/Theme';

/** Room for the hint or the error under an input. */
const INPUT_MARGIN = spacing.xxl;

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'alwaysBounceVertical' | 'children' | 'contentContainerStyle'
> {
  ref?: Ref<ScrollView>;
}

/** Keeps the focused input in view when the keyboard takes its space, as Android does by itself. */
export function FormScrollView({
  ref,
  alwaysBounceVertical,
  contentContainerStyle,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) {
      return;
    }
    // The measurement fails for an input outside this view.
    input.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + INPUT_MARGIN - viewportHeight;
      if (scrollOffset.current < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={alwaysBounceVertical}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={100}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
