import { type RefObject, useEffect, useRef } from "react";
import { type FlatList, Keyboard, type LayoutChangeEvent } from "react-native";

/**
 * Scrolls a list to its text field when the keyboard opens, which iOS does not do for a
 * multiline field. Returns the `onLayout` handler for the view around the field.
 */
export function useScrollAboveKeyboard(
  list: RefObject<FlatList | null>,
): (event: LayoutChangeEvent) => void {
  const fieldOffset = useRef(0);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      list.current?.scrollToOffset({ offset: fieldOffset.current }),
    );
    return () => subscription.remove();
  }, [list]);
  return (event) => {
    fieldOffset.current = event.nativeEvent.layout.y;
  };
}
