import { useNavigation } from "@react-navigation/native";

/** Returns a function that goes back to the Live Session if it is in the stack, or else opens it. */
export function useShowLiveSession(): () => void {
  const navigation = useNavigation();

  return () => {
    // The stack router ignores `pop: true` for a route that is only preloaded.
    const pop = navigation.getState()?.routes.some((route) => route.name === "LiveSession");
    navigation.navigate("LiveSession", undefined, { pop });
  };
}
