import { useIsFocused, useNavigation } from "@react-navigation/native";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
} from "react";
import { usePressGuard } from "../../components/ui/PressGuardProvider";
import { IsAnnouncingContext } from "../../components/ui/useAnnouncement";
import { useServices } from "../../src/services/ServicesContext";

/** Lets the launch, or a closing screen, finish first. */
const PRELOAD_DELAY_MS = 200;

/** True while the Live Session is mounted in advance, and not yet shown. */
export const IsPreloadedContext = createContext(false);

/** Mounts the Live Session while the calling screen is in front, so that a tap only has to show it. */
export function usePreloadLiveSession(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPreloaded = useContext(IsPreloadedContext);

  useEffect(() => {
    if (!isFocused || isPreloaded) return;
    const timeout = setTimeout(() => navigation.preload("LiveSession"), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [navigation, isFocused, isPreloaded]);
}

/** Makes a preloaded screen appear to the press guard and to screen readers only when it is shown. */
export function PreloadBoundary({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const { guard } = usePressGuard();
  const isShown = !useContext(IsPreloadedContext);

  useLayoutEffect(() => {
    if (isShown) guard.noteViewRevealed(clock.getReading().monotonicMs);
  }, [clock, guard, isShown]);

  return <IsAnnouncingContext value={isShown}>{children}</IsAnnouncingContext>;
}
